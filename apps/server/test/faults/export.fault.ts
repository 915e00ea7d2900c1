import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {afterAll, expect, test} from 'vitest';
import {percentile} from '../../../../tools/bench/load';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {startTestServer} from '../harness';
import {meal, water} from '../samples';
import {emptyDatabase, launch} from './rig';

const RECORDS = 500_000;
const MEMORY_CAP = {
  NODE_OPTIONS: `--import=${new URL('memoryCap.mjs', import.meta.url)}`,
  MOST_GROWTH_MB: '150',
};
// In a process of its own, so that reading the export does not delay this one's stopwatch.
const DOWNLOAD = `
  const [url, token, file] = process.argv.slice(1);
  fetch(url, {headers: {authorization: 'Bearer ' + token}}).then(({body}) => fs.promises.writeFile(file, body))`;

const postgres = await startThrowAwayPostgres();
afterAll(() => postgres.remove());

async function memberWithManyMeals(env) {
  const server = await startTestServer({database: {env}});
  const member = await server.signIn();
  await server.pool.query(
    `INSERT INTO records (user_id, kind, key, seq, body)
     SELECT $1, 'meal', n, n, jsonb_build_object('kind', 'meal', 'record',
       $2::jsonb || jsonb_build_object('id', n::text, 'date', date '2017-01-01' + n / 140))
     FROM generate_series(1, ${RECORDS}) AS n`,
    [member.user.id, meal().record],
  );
  await server.close();
  return member;
}

async function syncTimesDuring(member, event: Promise<unknown>) {
  const times: number[] = [];
  let [over, cursor] = [false, null];
  const ended = event.finally(() => (over = true));
  while (!over) {
    const start = performance.now();
    ({cursor} = await member.sync([water()], cursor));
    times.push(performance.now() - start);
    await sleep(20);
  }
  await ended;
  return times;
}

test.for([
  ['the embedded database', ''],
  ['Postgres', postgres.url],
])(
  'half a million records are exported from %s in little memory, while others sync',
  async ([_name, adminUrl], {annotate}) => {
    const env = await emptyDatabase(adminUrl);
    const {accessToken} = await memberWithManyMeals(env);
    const server = await launch({...env, ...MEMORY_CAP});
    const file = join(env.DATA_DIR, 'export.json');

    await syncTimesDuring(await server.signIn(), sleep(3000));
    const idle = await syncTimesDuring(await server.signIn(), sleep(5000));
    const start = Date.now();
    const busy = await syncTimesDuring(
      await server.signIn(),
      promisify(execFile)(process.execPath, [
        '-e',
        DOWNLOAD,
        `${server.url}/account/export`,
        accessToken,
        file,
      ]),
    );
    const tookMs = Date.now() - start;
    expect(await server.stop()).toBe(0);

    const meals = JSON.parse(await readFile(file, 'utf8')).records.meal;
    expect(meals).toHaveLength(RECORDS);
    expect(meals.every(({id}, index) => id === String(index + 1))).toBe(true);
    // Timings are noisy, so only a stall fails. The figures are reported.
    expect(Math.max(...busy)).toBeLessThan(tookMs / 4);
    const [before, during] = [idle, busy].map(times =>
      percentile(times, 0.95).toFixed(1),
    );
    const growth = server.printed.findLast(line => line.startsWith('Memory'));
    await annotate(
      `${growth} in ${tookMs} ms; sync p95 ${during} ms, and ${before} ms when idle`,
    );
  },
);
