import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished} from 'vitest';
import {createTestDatabase} from '../harness';
import {water} from '../samples';
import {BUILT_SERVER, spawnServer} from '../serverProcess';
import {visionThatSeesNoFood} from '../standIns';

// With an outside analyser set, no model is loaded.
const vision = await visionThatSeesNoFood();

export async function emptyDatabase(adminUrl = '') {
  const {env, drop} = await createTestDatabase(adminUrl);
  onTestFinished(drop);
  return env;
}

export async function launch(env) {
  const server = await spawnServer({...vision.env, ...env}, BUILT_SERVER);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** Phones that write three cups a call without pause, and resend a call until it is acknowledged. */
function busyPhones(tokens: string[]) {
  const phones = tokens.map(token => ({
    token,
    cursor: null,
    pending: [],
    acknowledged: [],
  }));
  const failures = new Set<string>();
  let calls = 0;

  async function send(phone, server) {
    if (phone.pending.length === 0) phone.pending = [water(), water(), water()];
    const reply = await server
      .withToken(phone.token)
      .sync(phone.pending, phone.cursor);
    if (reply.restarted) failures.add('restarted');
    phone.cursor = reply.cursor;
    phone.acknowledged.push(...phone.pending.splice(0));
    calls++;
  }

  const idsOf = changes => changes.map(({record}) => record.id).sort();

  return {
    failures,

    /** Resolves once writes are being acknowledged. */
    async progress() {
      await expect
        .poll(() => calls, {timeout: 60_000})
        .toBeGreaterThan(calls + 40);
    },

    async writeDuring(servers, event: () => Promise<unknown>) {
      let writing = true;
      const writers = phones.map(async (phone, index) => {
        while (writing) {
          await send(phone, servers[index % servers.length]).catch(error => {
            failures.add(error.message);
            return sleep(20);
          });
        }
      });
      await this.progress()
        .then(event)
        .finally(() => (writing = false));
      await Promise.all(writers);
    },

    async expectNothingLostOrDoubled(server) {
      for (const phone of phones) await send(phone, server);
      expect(failures).not.toContain('restarted');
      for (const token of new Set(tokens)) {
        const acknowledged = phones.flatMap(phone =>
          phone.token === token ? phone.acknowledged : [],
        );
        expect(idsOf(await server.withToken(token).pullAll())).toEqual(
          idsOf(acknowledged),
        );
      }
    },
  };
}

/** Three users with two phones each. */
export async function signInPhones(server) {
  const members = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn(),
  ]);
  return busyPhones(
    members.flatMap(({accessToken}) => [accessToken, accessToken]),
  );
}
