import {request} from 'node:http';
import {once} from 'node:events';
import {gzipSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';
import {BODY_TIMING} from '../../src/http/BodyReader';
import {outcome} from '../client';
import {stallBody} from '../stalledBody';
import {serverForFile} from './servers';

const server = serverForFile();
const MEGABYTE = Buffer.alloc(1_000_000, ' ');
const JSON_TYPE = {'content-type': 'application/json'};

function useTiming(timing) {
  const usual = {...BODY_TIMING};
  Object.assign(BODY_TIMING, timing);
  onTestFinished(() => void Object.assign(BODY_TIMING, usual));
}

test('a body that stops arriving gets a 408, and its connection is closed', async () => {
  useTiming({silentMs: 100});
  const {ended} = stallBody(server.url, '/auth/verify', Buffer.from('{'));
  expect(await ended).toBe(408);
});

test('a body that trickles in gets a 408 too', async () => {
  useTiming({wholeMs: 200});
  const call = request(`${server.url}/auth/verify`, {
    method: 'POST',
    headers: JSON_TYPE,
  }).on('error', () => {});
  const drip = setInterval(() => call.write(' '), 50);
  onTestFinished(() => clearInterval(drip));
  const [reply] = await once(call, 'response');
  expect(reply.statusCode).toBe(408);
});

test('stalled bodies give way to those that arrive, and answered ones free their room', async () => {
  const member = await server.signIn();
  const statuses = [];
  for (let count = 0; count < 40; count++) {
    const {sent, ended} = stallBody(server.url, '/auth/verify', MEGABYTE);
    void ended.then(status => statuses.push(status));
    await sent;
  }
  await expect.poll(() => statuses.length, {timeout: 15_000}).toBe(7);
  expect(statuses).toContain(503);

  const padded = Buffer.concat([Buffer.from('{}'), MEGABYTE]);
  for (let count = 0; count < 40; count++) {
    const reply = await member.call('POST', '/sync', padded, {
      headers: JSON_TYPE,
    });
    expect(outcome(reply)).toBe('200');
  }
});

test('a compressed body is refused, with the reason', async () => {
  const {body} = await server.call('POST', '/auth/verify', gzipSync(MEGABYTE), {
    headers: {...JSON_TYPE, 'content-encoding': 'gzip'},
  });
  expect(body.error.message).toContain('Content-Encoding');
});
