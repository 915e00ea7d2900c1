import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {spawnServer} from '../../apps/server/test/serverProcess';
import {test as base} from './test';

type Server = Awaited<ReturnType<typeof spawnServer>>;

export const test = base.extend<{
  /** Starts a server of the journey's own. Called again, it restarts on the same data and port. */
  runServer: (settings: NodeJS.ProcessEnv, entry?: string) => Promise<Server>;
}>({
  // eslint-disable-next-line no-empty-pattern
  async runServer({}, use) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'rifq-e2e-'));
    let running: Server | undefined;
    await use(async (settings, entry) => {
      const PORT = running ? new URL(running.url).port : '0';
      await running?.stop();
      const {WEB_DIR} = process.env;
      running = await spawnServer(
        {DATA_DIR, PORT, WEB_DIR, ...settings},
        entry,
      );
      return running;
    });
    await running?.stop();
    await rm(DATA_DIR, {recursive: true});
  },
});
