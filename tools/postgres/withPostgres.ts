// Runs a command with TEST_DATABASE_URL naming a throw-away Postgres.
import {spawnSync} from 'node:child_process';
import {startThrowAwayPostgres} from './throwAwayPostgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startThrowAwayPostgres();
// Ctrl+C ends the command; this process stays to clean up.
process.on('SIGINT', () => {});
const {status} = spawnSync(command, args, {
  stdio: 'inherit',
  env: {...process.env, TEST_DATABASE_URL: postgres.url},
});
await postgres.remove();
process.exitCode = status ?? 1;
