import {connect} from 'node:net';
import {onTestFinished} from 'vitest';

/** Posts all but the last byte of a body. `ended` gives the reply's status, or 0 if the server only hung up. */
export function stallBody(
  url: string,
  path: string,
  bytes: Buffer,
  token = '',
) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  let reply = '';
  socket.on('data', chunk => (reply += chunk)).on('error', () => {});
  socket.write(
    `POST ${path} HTTP/1.1\r\nHost: rifq\r\nAuthorization: Bearer ${token}\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${bytes.length + 1}\r\n\r\n`,
  );
  return {
    socket,
    sent: new Promise(resolve => socket.write(bytes, resolve)),
    ended: new Promise<number>(resolve =>
      socket.on('close', () => resolve(Number(reply.slice(9, 12)))),
    ),
  };
}
