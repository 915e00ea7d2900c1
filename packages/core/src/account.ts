import {z} from 'zod';
import {plainDigits} from './numbers';

export const LOCALES = ['ar', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const emailSchema = z
  .string()
  .transform(text => plainDigits(text).trim().toLowerCase())
  .pipe(z.email('invalid_email').max(254, 'invalid_email'));

export const CODE_LIMITS = {
  minutes: 10,
  shortDigits: 6,
  /** Wrong tries end a short code, and make the address's next ones long. */
  tries: 5,
  /** Too many to guess, so wrong tries need not end it. */
  longDigits: 16,
  mailsPerHour: 5,
} as const;

const CODE = new RegExp(
  `^(\\d{${CODE_LIMITS.shortDigits}}|\\d{${CODE_LIMITS.longDigits}})$`,
);

export const signInCodeSchema = z
  .string()
  .transform(text => plainDigits(text).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(CODE, 'not_a_code'));

export interface User {
  id: string;
  email: string;
  locale: Locale;
  disclaimerAcceptedAt: string | null;
  /** True only while a grant covers the server's current disclosure. */
  aiConsent: boolean;
  /** When the standing grant was given; null before any and after a revocation. */
  aiConsentAt: string | null;
  /** Set by a revocation and cleared by the next grant. */
  aiConsentRevokedAt: string | null;
  /** Changes with each revocation. A grant names it, so that a slow one cannot undo a later revocation. */
  aiConsentTurn: string;
  createdAt: string;
}

export const accountPatchSchema = z.object({
  locale: localeSchema.optional(),
  disclaimerAccepted: z.boolean().optional(),
  aiConsent: z.boolean().optional(),
  disclosureVersion: z.string().max(100).optional(),
  aiConsentTurn: z.guid().optional(),
  /** When a revocation that had to wait was made. The later of the two readings counts. */
  decided: z
    .object({
      msAgo: z.number().min(0).max(1e13),
      notBefore: z.iso.datetime().refine(time => time >= '1970'),
    })
    .optional(),
  /** With `aiConsent: false`: the user said "Not now", so they may be asked again. */
  declined: z.boolean().optional(),
});
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export const DEVICE_NAME_LENGTH = 60;

/** A signed-in phone or browser. */
export interface Session {
  id: string;
  /** Whether it is the one that asked. */
  current: boolean;
  /** As it named itself. This and `createdAt` are null if it never said. */
  device: string | null;
  createdAt: string | null;
  /** To within an access token's life. */
  lastUsedAt: string;
}

/** The reply to `POST /auth/code`: where the code went. */
export interface CodeDelivery {
  delivery: 'email' | 'terminal';
}

export interface Disclosure {
  version: string;
  recipient: string;
  retention: string;
  /** Whether search words are passed to USDA FoodData Central. */
  searchGoesToUsda: boolean;
}
