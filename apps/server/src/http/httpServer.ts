import {createServer, type RequestListener, type Server} from 'node:http';
import {BODY_TIMING} from './BodyReader';

// Longer than a load balancer's usual minute, so that it is the one to hang up.
const KEEP_ALIVE_MS = 65_000;
const UNREAD_REPLY_MS = 120_000;

export function createHttpServer(app: RequestListener): Server {
  const {silentMs, wholeMs} = BODY_TIMING;
  return createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_MS,
      headersTimeout: silentMs,
      // Ends the bodies that no route reads.
      requestTimeout: wholeMs + 2 * silentMs,
      connectionsCheckingInterval: 2000,
    },
    app,
  ).setTimeout(UNREAD_REPLY_MS);
}
