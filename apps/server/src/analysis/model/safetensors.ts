import {closeSync, openSync, readSync} from 'node:fs';

type Header = Record<string, {data_offsets: [number, number]}>;

/** A file that holds the publisher's safetensors file from byte `start` on. */
export interface Slice {
  path: string;
  start: number;
}

/** Reads a float32 tensor by name: all of it, or `count` values from `first`. */
export type ReadTensor = (
  name: string,
  part?: {first: number; count: number},
) => Float32Array;

const LENGTH_BYTES = 8;
const FLOAT_BYTES = 4;

function readBytes(path: string, position: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  const file = openSync(path, 'r');
  const read = readSync(file, bytes, 0, length, position);
  closeSync(file);
  if (read < length) throw new Error(`${path} is cut short`);
  return bytes;
}

export function openTensors(headerPath: string, slice: Slice): ReadTensor {
  const size = readBytes(headerPath, 0, LENGTH_BYTES).readUInt32LE();
  const header = JSON.parse(
    readBytes(headerPath, LENGTH_BYTES, size).toString(),
  ) as Header;

  return (name, part) => {
    if (!header[name]) throw new Error(`the model has no tensor ${name}`);
    const [from, to] = header[name].data_offsets;
    const skipped = (part?.first ?? 0) * FLOAT_BYTES;
    const position = LENGTH_BYTES + size + from + skipped - slice.start;
    const length = part ? part.count * FLOAT_BYTES : to - from;
    return new Float32Array(readBytes(slice.path, position, length).buffer);
  };
}
