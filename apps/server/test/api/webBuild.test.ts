import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {outcome} from '../client';
import {removeFolder, scratchFolder} from '../harness';
import {serverForFile} from './servers';

const WEB_DIR = await scratchFolder();
await mkdir(join(WEB_DIR, 'assets'));
await writeFile(join(WEB_DIR, 'index.html'), '<title>Rifq</title>');
await writeFile(join(WEB_DIR, '.inputs'), 'stamp');
await writeFile(join(WEB_DIR, 'assets/app-1a2b.js'), 'start();'.repeat(9000));
const server = serverForFile({env: {WEB_DIR}});
afterAll(() => removeFolder(WEB_DIR));

test('the page runs its own scripts alone, and works over plain HTTP', async () => {
  const {body, headers} = await server.call('GET', '/');
  expect(String(body)).toContain('Rifq');
  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self';",
  );
  expect(headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure',
  );
  expect(headers.has('strict-transport-security')).toBe(false);
  expect(headers.get('permissions-policy')).toContain('camera=(self)');
  expect(headers.get('cache-control')).toContain('max-age=0');
});

test.each(['/app', '/app/', '/app/meals?day=2027-02-10'])(
  '%s is the app',
  async path => {
    expect(String((await server.call('GET', path)).body)).toContain('Rifq');
  },
);

test('assets are compressed and cached', async () => {
  const {headers} = await server.call('GET', '/assets/app-1a2b.js');
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each(['/nowhere', '/assets/gone.js', '/.inputs', '/sync'])(
  'GET %s is a 404 in JSON',
  async path => {
    expect(outcome(await server.call('GET', path))).toBe('404 not_found');
  },
);
