import {once} from 'node:events';
import {createServer} from 'node:http';
import {connect} from 'node:net';
import {join} from 'node:path';
import {SMTPServer} from 'smtp-server';
import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {download} from '../../src/analysis/model/download';
import {outboundAgent} from '../../src/http/outbound';
import {scratchFolder} from '../analysis/support';
import {newEmail, outcome} from '../client';
import {plainPhoto, standIn, visionThatSeesNoFood} from '../standIns';
import {serverForTest} from './servers';

const vision = await visionThatSeesNoFood();

beforeEach(() => {
  for (const name of ['HTTP_PROXY', 'HTTPS_PROXY', 'NO_PROXY'])
    vi.stubEnv(name, '').stubEnv(name.toLowerCase(), '');
});
afterEach(() => void vi.unstubAllEnvs());

/** Notes what it is asked for. It passes nothing on, except tunnels to `tunnelPort` on loopback. */
async function proxy(tunnelPort?) {
  const asked = [];
  const server = createServer((request, response) => {
    asked.push(new URL(request.url).host);
    response.writeHead(403).end();
  }).on('connect', (request, socket) => {
    asked.push(request.url);
    socket.on('error', () => {});
    if (!tunnelPort) return socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    socket.pipe(connect(tunnelPort, '127.0.0.1')).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {asked, address: `127.0.0.1:${server.address().port}`};
}

async function analyseOn(env) {
  const server = await serverForTest({env: {...vision.env, ...env}});
  const member = await server.signIn();
  await member.consent();
  const reply = await member.call('POST', '/meals/analyze', await plainPhoto());
  return {server, member, reply};
}

test('the vision server, USDA and the model are all reached through the proxy', async () => {
  const {asked, address} = await proxy();
  vi.stubEnv('http_proxy', address).stubEnv('HTTPS_PROXY', `http://${address}`);
  const {member} = await analyseOn({
    VISION_URL: 'http://vision.invalid',
    FDC_URL: 'https://usda.invalid',
    FDC_API_KEY: 'key',
  });
  await member.call('GET', '/foods/search?query=quinoa%20crackers&locale=en');
  const part = {url: 'https://models.invalid/model', start: 0, end: 10};
  await expect(
    download(part, join(scratchFolder(), 'part'), () => {}),
  ).rejects.toThrow('stopped');
  expect([...new Set(asked)]).toEqual([
    'vision.invalid',
    'usda.invalid:443',
    'models.invalid:443',
  ]);
});

test('mail goes through the proxy that its address names', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => stream.on('end', done).resume(),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const {port} = smtp.server.address();
  const {asked, address} = await proxy(port);
  const server = await serverForTest({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${port}?proxy=http://${address}`,
      MAIL_FROM: 'rifq@example.com',
    },
  });
  const reply = await server.call('POST', '/auth/code', {email: newEmail()});
  expect([outcome(reply), asked]).toEqual(['200', [`127.0.0.1:${port}`]]);
});

test('a photo for a vision server on this machine does not pass through the proxy', async () => {
  const {asked, address} = await proxy();
  vi.stubEnv('HTTP_PROXY', address);
  const {reply} = await analyseOn({});
  expect([outcome(reply), asked]).toEqual(['200', []]);
});

test('a vision server that needs a key gets it, and the log does not', async () => {
  const locked = await standIn((request, response) =>
    request.headers.authorization === 'Bearer right-key'
      ? vision.answer(request, response)
      : response.status(401).send(request.headers.authorization),
  );
  const withKey = VISION_API_KEY =>
    analyseOn({VISION_URL: locked.url, VISION_API_KEY});
  expect(outcome((await withKey('right-key')).reply)).toBe('200');

  const {reply, server} = await withKey('wrong-key');
  expect(outcome(reply)).toBe('502 analysis_failed');
  expect(server.printed.join()).toContain('401; check VISION_API_KEY');
  expect(server.printed.join()).not.toContain('wrong-key');
});

test('a bad proxy address is named, without its password', () => {
  vi.stubEnv('HTTPS_PROXY', 'ftp://me:hunter2@proxy.invalid');
  expect(outboundAgent).toThrow(/^HTTPS_PROXY must be(?!.*hunter2)/);
});
