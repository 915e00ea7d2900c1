import {resolve} from 'node:path';
import {z} from 'zod';
import {defaultModelDir} from './analysis/modelDir';
import {packagePath} from './paths';

const text = z.string();
const path = text.transform(value => resolve(value));

function whole(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return text
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

function address(...schemes: string[]) {
  const error = `must be an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`;
  return text.refine(
    value =>
      URL.canParse(value) &&
      schemes.some(scheme => value.startsWith(`${scheme}://`)),
    error,
  );
}

/** `fetch` refuses an address with a login in it, and quotes the login as it does. */
function serviceAddress(keySetting: string) {
  return address('http', 'https').refine(value => {
    const url = URL.parse(value);
    return !url?.username && !url?.password;
  }, `must hold no user name or password: put the key in ${keySetting}`);
}

// `fetch` would quote a key that does not fit in a header.
const apiKey = text.regex(
  /^[!-~]+$/,
  'must be the key alone, in ASCII with no spaces',
);

const settingsSchema = z.object({
  NODE_ENV: text.optional(),
  PORT: whole(0, 65_535).default(3000),
  HOST: text.default('127.0.0.1'),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'error', 'silent'],
      'must be debug, info, error or silent',
    )
    .default('info'),
  DATA_DIR: path.prefault('data'),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  TOKEN_SECRET: text.min(32, 'must have at least 32 characters').optional(),
  SMTP_URL: address('smtp', 'smtps').optional(),
  MAIL_FROM: text.includes('@', 'must hold an e-mail address').optional(),
  CODES_PER_IP_HOUR: whole(1, 1e9).default(1000),
  ANALYSES_PER_HOUR: whole(1, 1e9).default(60),
  FDC_API_KEY: apiKey.optional(),
  FDC_URL: serviceAddress('FDC_API_KEY').optional(),
  MODEL_DIR: path.prefault(defaultModelDir),
  VISION_URL: serviceAddress('VISION_API_KEY').optional(),
  VISION_API_KEY: apiKey.optional(),
  VISION_MODEL: text.optional(),
  VISION_RECIPIENT: text.optional(),
  VISION_RETENTION: text.optional(),
  VISION_RECIPIENT_AR: text.optional(),
  VISION_RETENTION_AR: text.optional(),
  WORKOUTS_FILE: path.optional(),
  PRODUCTS_FILE: path.optional(),
  WEB_DIR: path.prefault(packagePath('dist/web')),
});

export type Settings = z.infer<typeof settingsSchema>;

export const isProduction = (settings: Pick<Settings, 'NODE_ENV'>) =>
  settings.NODE_ENV === 'production';

/** Throws one error that lists every bad setting. It repeats no value, since some are secrets. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const missing = (when: string, names: (keyof Settings)[]) =>
    names
      .filter(name => !given[name])
      .map(name => `${name} is required ${when}`);

  const parsed = settingsSchema.safeParse(given);
  const problems = [
    parsed.error?.issues.map(issue => `${issue.path.join()} ${issue.message}`),
    isProduction(given) &&
      missing('with NODE_ENV=production', ['SMTP_URL', 'TOKEN_SECRET']),
    given.VISION_URL &&
      missing('with VISION_URL', [
        'VISION_MODEL',
        'VISION_RECIPIENT',
        'VISION_RETENTION',
      ]),
    given.VISION_API_KEY && missing('with VISION_API_KEY', ['VISION_URL']),
    given.VISION_MODEL && missing('with VISION_MODEL', ['VISION_URL']),
  ].flatMap(found => found || []);

  if (parsed.success && problems.length === 0) return parsed.data;
  throw new Error(['check these settings:', ...problems].join('\n  '));
}
