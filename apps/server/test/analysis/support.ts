import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {onTestFinished} from 'vitest';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'rifq-analysis-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  return folder;
}

export async function loopback(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export const plainImage = (width = 64, height = 48, background = 'tan') =>
  sharp({create: {width, height, channels: 4, background}});
