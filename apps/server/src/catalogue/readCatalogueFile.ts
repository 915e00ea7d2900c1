import {readFileSync} from 'node:fs';
import {z} from 'zod';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const lineAt = (_match: string, offset: string) =>
      `line ${text.slice(0, Number(offset)).split('\n').length}`;
    throw new Error(
      (error as Error).message.replace(/position (\d+).*/, lineAt),
    );
  }
}

/** Reads a JSON file that an operator edits. Errors name the file, the place and the cause. */
export function readCatalogueFile<T>(path: string, schema: z.ZodType<T>): T {
  try {
    const text = new TextDecoder('utf-8', {fatal: true}).decode(
      readFileSync(path),
    );
    const parsed = schema.safeParse(parseJson(text));
    if (parsed.success) return parsed.data;
    throw new Error(z.prettifyError(parsed.error));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, {cause: error});
  }
}
