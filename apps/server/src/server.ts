import {once} from 'node:events';
import type {Server} from 'node:http';
import {isIPv6, type AddressInfo} from 'node:net';
import {createApp} from './app';
import {connect} from './db/connect';
import {HOUSEKEEPING_MS, keepHouse} from './db/housekeeping';
import {migrate} from './db/migrate';
import {createHttpServer} from './http/httpServer';
import {createLog, type Print} from './log';
import {createServices, type Analysis} from './services';
import type {Settings} from './settings';
import {openWithdrawals} from './withdrawals/mirror';

const DRAIN_MS = 8000;

async function listen(server: Server, {HOST, PORT}: Settings): Promise<string> {
  await once(server.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new Error(`${error.message}. Set another PORT or HOST.`);
  });
  const {port} = server.address() as AddressInfo;
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

/** Lets the requests under way finish, for a while. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  analysis: Analysis,
  print: Print,
) {
  const log = createLog(settings.LOG_LEVEL, print);
  const connection = await connect(settings, log);
  try {
    await connection.forUpkeep.transaction(migrate);
    const db = connection.forRequests;
    const withdrawals = await openWithdrawals(db, settings.DATA_DIR, log);
    const app = await createApp(
      await createServices({settings, db, withdrawals, analysis, log, print}),
    );
    const server = createHttpServer(app);
    const url = await listen(server, settings);

    const housekeeping = setInterval(() => {
      keepHouse(db.query, {embedded: !settings.DATABASE_URL}).catch(
        (error: unknown) => log.error({error}, 'Housekeeping failed'),
      );
    }, HOUSEKEEPING_MS);

    const stopMirroring = withdrawals.keepMirrored();

    const close = async () => {
      clearInterval(housekeeping);
      await drain(server);
      await stopMirroring();
      await Promise.all([connection.close(), analysis.close()]);
    };
    return {url, pool: connection.pool, close};
  } catch (error) {
    await connection.close();
    throw error;
  }
}
