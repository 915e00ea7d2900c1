import {readFileSync} from 'node:fs';
import {z} from 'zod';

/** Reads a JSON file that an operator edits. Errors name the file, the place and the cause. */
export function readCatalogueFile<T>(path: string, schema: z.ZodType<T>): T {
  try {
    const parsed = schema.safeParse(
      JSON.parse(
        new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(path)),
      ),
    );
    if (parsed.success) return parsed.data;
    throw new Error(z.prettifyError(parsed.error));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, {cause: error});
  }
}
