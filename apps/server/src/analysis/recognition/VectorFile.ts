import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {peakOf} from '../model/quantise';
import {MODEL_NAME, WIDTH} from '../model/siglip';
import {unit} from '../model/vectors';

const KEY_BYTES = 8;
const RECORD_BYTES = KEY_BYTES + WIDTH;

const keyOf = (prompts: string[]) =>
  createHash('sha256')
    .update(`${MODEL_NAME} ${prompts.join('\n')}`)
    .digest()
    .toString('hex', 0, KEY_BYTES);

/** A hash of the prompts, then a byte for each value of their vector. */
export function vectorRecord(prompts: string[], vector: Float32Array): Buffer {
  const scale = 127 / peakOf(vector);
  return Buffer.concat([
    Buffer.from(keyOf(prompts), 'hex'),
    Uint8Array.from(vector, value => Math.round(value * scale)),
  ]);
}

/** The text encoder's results, as a file of records. */
export class VectorFile {
  private readonly byKey = new Map<string, Int8Array>();

  constructor(path: string) {
    const file = existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
    for (let at = 0; at + RECORD_BYTES <= file.length; at += RECORD_BYTES) {
      this.byKey.set(
        file.toString('hex', at, at + KEY_BYTES),
        new Int8Array(file.subarray(at + KEY_BYTES, at + RECORD_BYTES)),
      );
    }
  }

  get(prompts: string[]): Float32Array | undefined {
    const bytes = this.byKey.get(keyOf(prompts));
    return bytes && unit(new Float32Array(bytes));
  }
}
