import {createHash} from 'node:crypto';
import {createReadStream, createWriteStream, statSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {interceptors, request} from 'undici';
import {outboundAgent} from '../../http/outbound';

/** Bytes `start` up to, but not including, `end` of a remote file. */
export interface Download {
  name: string;
  url: string;
  start: number;
  end: number;
  sha256: string;
}

const SILENT_MS = 60_000;

export async function sha256Of(
  path: string,
  {start = 0, end = Infinity} = {},
): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(
    createReadStream(path, {start, end: end - 1, highWaterMark: 2 ** 20}),
    hash,
  );
  return hash.digest('hex');
}

/** undici carries on from where a connection broke. */
async function* bytesOf(url: string, start: number, end: number) {
  const agent = outboundAgent({
    headersTimeout: SILENT_MS,
    bodyTimeout: SILENT_MS,
  });
  try {
    const {statusCode, body} = await request(url, {
      headers: {range: `bytes=${start}-${end - 1}`, 'user-agent': 'rifq'},
      dispatcher: agent.compose(
        interceptors.retry(),
        interceptors.redirect({maxRedirections: 5}),
      ),
    });
    if (statusCode !== 206) {
      await body.dump();
      throw new Error(
        statusCode === 200
          ? 'it does not serve byte ranges'
          : `it answered ${statusCode}`,
      );
    }
    yield* body as AsyncIterable<Buffer>;
  } finally {
    await agent.destroy();
  }
}

/** Keeps what an earlier process fetched. `path` appears only once it is whole and checked. */
export async function download(
  {url, start, end, sha256}: Download,
  path: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const partial = `${path}.partial`;
  let received = statSync(partial, {throwIfNoEntry: false})?.size ?? 0;

  async function* counted() {
    for await (const chunk of bytesOf(url, start + received, end)) {
      received += chunk.length;
      onProgress(received / (end - start));
      yield chunk;
    }
  }

  if (start + received < end) {
    await pipeline(counted, createWriteStream(partial, {flags: 'a'})).catch(
      (cause: unknown) => {
        throw new Error(`the download from ${new URL(url).host} stopped`, {
          cause,
        });
      },
    );
  }
  if ((await sha256Of(partial)) !== sha256) {
    await rm(partial);
    throw new Error('the download failed its checksum');
  }
  await rename(partial, path);
}
