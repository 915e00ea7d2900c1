import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {packagePath} from '../src/paths';
import {clientOf} from './client';

export const BUILT_SERVER = 'dist/server/main.js';
export const WITHOUT_MODEL = 'apps/server/test/serverWithoutModel.ts';

/** Runs a server in its own process, with only the given settings. Rejects with its output if it ends first. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  entry = 'apps/server/src/main.ts',
) {
  const loader = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, entry], {
    cwd: packagePath(),
    env: {PORT: '0', ...env},
  });
  const ended = once(child, 'close').then(([code]) => code as number | null);
  const printed: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        printed.push(line);
        const address = /is ready at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void ended.then(code =>
      reject(new Error(`Exit ${code}: ${printed.join('\n')}`)),
    );
  });

  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return {...clientOf(url, printed), stop};
}
