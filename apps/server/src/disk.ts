import {access, constants, mkdir, statfs} from 'node:fs/promises';
import {HttpError} from './http/errors';

export const MB = 2 ** 20;
/** With less, the embedded database cannot start its next 16 MB log file. */
export const LEAST_FREE_BYTES = 20 * MB;

export const diskUnavailable = (cause?: unknown) =>
  new HttpError(
    503,
    'disk_unavailable',
    'The disk of DATA_DIR is full, or cannot be written to.',
    {cause, retryAfterSeconds: 30},
  );

/** How many bytes can be written in the folder, which is made if it is missing. */
export async function freeBytes(folder: string): Promise<number> {
  try {
    await mkdir(folder, {recursive: true, mode: 0o700});
    await access(folder, constants.W_OK);
    const {bavail, bsize} = await statfs(folder);
    return bavail * bsize;
  } catch (cause) {
    throw diskUnavailable(cause);
  }
}
