import {statfs} from 'node:fs/promises';
import {expect, test, vi} from 'vitest';
import {outcome} from '../client';
import {serverForFile} from './servers';

vi.mock('node:fs/promises', async importOriginal => {
  const original = await importOriginal();
  return {...original, statfs: vi.fn(original.statfs)};
});

const server = serverForFile();
const health = () =>
  expect.poll(async () => outcome(await server.call('GET', '/health')), {
    timeout: 15_000,
  });

test('the server is unhealthy while its disk is full', async () => {
  statfs.mockResolvedValue({bsize: 4096, bavail: 10});
  await health().toBe('503 disk_unavailable');
  statfs.mockReset();
  await health().toBe('204');
});

test('the server is unhealthy while its database only reads', async () => {
  async function setReadOnly(state) {
    // The pool is filled, or it could open a connection that still writes.
    const clients = await Promise.all(
      Array.from({length: server.pool.options.max}, () =>
        server.pool.connect(),
      ),
    );
    for (const client of clients) {
      await client.query(`SET default_transaction_read_only = ${state}`);
      client.release();
    }
  }
  await setReadOnly('on');
  await health().toBe('503 database_unavailable');
  await setReadOnly('off');
  await health().toBe('204');
});
