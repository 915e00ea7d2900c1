import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {startTestServer, type Options} from '../harness';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for all the tests of a file. */
export function serverForFile(options?: Options) {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options)),
  );
  afterAll(() => server.close());
  return server;
}

export async function serverForTest(options?: Options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
