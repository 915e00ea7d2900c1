import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import type {Writable} from 'node:stream';

/** Streams a file that only its owner can read. It takes the old one's place once it is whole and on disk. */
export async function replaceFile(
  path: string,
  write: (file: Writable) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  try {
    await write(createWriteStream(draft, {mode: 0o600, flush: true}));
    await rename(draft, path);
  } finally {
    await rm(draft, {force: true});
  }
}
