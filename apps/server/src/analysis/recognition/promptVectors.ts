import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {rename, writeFile} from 'node:fs/promises';
import {peakOf} from '../model/quantise';
import {MODEL_NAME, WIDTH} from '../model/siglip';
import {unit} from '../model/vectors';

const KEY_BYTES = 8;
const RECORD_BYTES = KEY_BYTES + WIDTH;

const keyOf = (prompt: string) =>
  createHash('sha256')
    .update(`${MODEL_NAME} ${prompt}`)
    .digest()
    .toString('hex', 0, KEY_BYTES);

/** The text encoder's results. A file holds each prompt's hash, then a byte a value. */
export class PromptVectors {
  private readonly byKey = new Map<string, Int8Array>();

  constructor(paths: string[]) {
    for (const file of paths
      .filter(existsSync)
      .map(path => readFileSync(path))) {
      for (let at = 0; at + RECORD_BYTES <= file.length; at += RECORD_BYTES) {
        this.byKey.set(
          file.toString('hex', at, at + KEY_BYTES),
          new Int8Array(file.subarray(at + KEY_BYTES, at + RECORD_BYTES)),
        );
      }
    }
  }

  missing(prompts: string[]): string[] {
    return prompts.filter(prompt => !this.byKey.has(keyOf(prompt)));
  }

  /** The unit vectors of those prompts that are known. */
  known(prompts: string[]): Float32Array[] {
    return prompts
      .map(prompt => this.byKey.get(keyOf(prompt)))
      .filter(bytes => bytes !== undefined)
      .map(bytes => unit(new Float32Array(bytes)));
  }

  add(prompt: string, vector: Float32Array): void {
    const scale = 127 / peakOf(vector);
    this.byKey.set(
      keyOf(prompt),
      Int8Array.from(vector, value => Math.round(value * scale)),
    );
  }

  async save(path: string, prompts: string[]): Promise<void> {
    const records = prompts
      .map(keyOf)
      .flatMap(key => [
        Buffer.from(key, 'hex'),
        Buffer.from(this.byKey.get(key)!),
      ]);
    const partial = `${path}.${process.pid}`;
    await writeFile(partial, Buffer.concat(records), {flush: true});
    await rename(partial, path);
  }
}
