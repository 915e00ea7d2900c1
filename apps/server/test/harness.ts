import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdtemp, rename, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import manifest from '../../../package.json';
import {openEmbedded} from '../src/db/embedded';
import {packagePath} from '../src/paths';
import {startServer} from '../src/server';
import {analysisFor, type Analysis} from '../src/services';
import {readSettings} from '../src/settings';
import {clientOf} from './client';

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'rifq-test-'));
export const removeFolder = folder =>
  rm(folder, {recursive: true, force: true});

/** An empty embedded database takes seconds to make, so one is kept and copied. */
async function embeddedTemplate() {
  const template = packagePath(
    'node_modules/.cache/rifq',
    `pglite-${manifest.dependencies['@electric-sql/pglite']}`,
  );
  if (!existsSync(template)) {
    const draft = `${template}-${randomUUID()}`;
    await (await openEmbedded(draft)).close();
    // Another test file may have finished first.
    await rename(draft, template).catch(() => removeFolder(draft));
  }
  return template;
}

async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database: on the Postgres at `adminUrl`, or else embedded. */
export async function createTestDatabase(
  adminUrl = process.env.TEST_DATABASE_URL,
) {
  const DATA_DIR = await scratchFolder();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) await administer(adminUrl, `CREATE DATABASE ${name}`);
  else await cp(await embeddedTemplate(), DATA_DIR, {recursive: true});
  return {
    env: {
      DATA_DIR,
      DATABASE_URL:
        adminUrl && Object.assign(new URL(adminUrl), {pathname: name}).href,
    },
    async drop() {
      if (adminUrl)
        await administer(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder(DATA_DIR);
    },
  };
}

export interface Options {
  /** Settings, by their names in the environment. */
  env?: Record<string, string | undefined>;
  /** Replaces parts of the real analyser, whose model is never loaded here. */
  analysis?: Partial<Analysis>;
  /** A database that outlives this server. By default it gets one of its own. */
  database?: Awaited<ReturnType<typeof createTestDatabase>>;
}

/**
 * The real server in this process, on a free loopback port.
 * `signIn(email?)` gives `{accessToken, refreshToken, user, call, sync}`.
 */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const settings = readSettings({PORT: '0', ...database.env, ...options.env});
  const printed: string[] = [];
  const print = line => void printed.push(line);
  const server = await startServer(
    settings,
    {...analysisFor(settings, print), ...options.analysis},
    print,
  );
  return {
    ...clientOf(server.url, printed),
    pool: server.pool,
    async close() {
      await server.close();
      if (!options.database) await database.drop();
    },
  };
}
