import {createHash} from 'node:crypto';
import {createReadStream, createWriteStream, statSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';

/** Bytes `start` up to, but not including, `end` of a remote file. */
export interface Download {
  name: string;
  url: string;
  start: number;
  end: number;
  sha256: string;
}

export async function hasChecksum(
  path: string,
  {start, end, sha256}: Download,
): Promise<boolean> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, {start, end: end - 1}), hash);
  return hash.digest('hex') === sha256;
}

async function requestRange(url: string, start: number, end: number) {
  const reply = await fetch(url, {
    headers: {range: `bytes=${start}-${end - 1}`},
  });
  if (reply.status === 206 && reply.body) return reply.body;
  await reply.body?.cancel();
  throw new Error(
    reply.ok ? 'it does not serve byte ranges' : `it answered ${reply.status}`,
  );
}

/** Resumes an earlier attempt. `path` appears only once it is whole and checked. */
export async function download(
  part: Download,
  path: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const partial = `${path}.partial`;
  const size = part.end - part.start;
  let received = statSync(partial, {throwIfNoEntry: false})?.size ?? 0;

  async function* counted() {
    const body = await requestRange(part.url, part.start + received, part.end);
    for await (const chunk of body as AsyncIterable<Uint8Array>) {
      received += chunk.length;
      onProgress(received / size);
      yield chunk;
    }
  }

  if (received < size) {
    await pipeline(counted, createWriteStream(partial, {flags: 'a'})).catch(
      (cause: unknown) => {
        throw new Error(`the download from ${new URL(part.url).host} stopped`, {
          cause,
        });
      },
    );
  }
  if (!(await hasChecksum(partial, {...part, start: 0, end: size}))) {
    await rm(partial);
    throw new Error('the download failed its checksum');
  }
  await rename(partial, path);
}
