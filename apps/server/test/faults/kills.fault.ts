import {afterAll, test} from 'vitest';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {emptyDatabase, launch, signInPhones} from './rig';

const postgres = await startThrowAwayPostgres();
afterAll(() => postgres.remove());

test.each([
  ['the embedded database', ''],
  ['Postgres', postgres.url],
])(
  'ten kills during writes lose and double nothing on %s',
  async (_name, adminUrl) => {
    const env = await emptyDatabase(adminUrl);
    let server = await launch(env);
    const phones = await signInPhones(server);
    for (let kills = 0; kills < 10; kills++) {
      await phones.writeDuring([server], () => server.stop('SIGKILL'));
      server = await launch(env);
    }
    await phones.expectNothingLostOrDoubled(server);
  },
);
