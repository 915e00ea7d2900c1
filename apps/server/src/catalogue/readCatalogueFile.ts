import {isUtf8} from 'node:buffer';
import {readFileSync} from 'node:fs';
import JSON5 from 'json5';
import {z} from 'zod';

/** JSON5 also reads the comments and last commas that editing by hand leaves. */
function parseJson(bytes: Buffer): unknown {
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new Error('this is not UTF-8 text; save the file as UTF-8');
  try {
    return JSON5.parse(bytes.toString());
  } catch (error) {
    throw new Error(
      (error as Error).message.replace(
        /^JSON5: (.*) at (\d+):(\d+)$/,
        '$1 in the JSON at line $2, column $3',
      ),
    );
  }
}

/** Reads a JSON file that an operator edits. Errors name the file, the place and the cause. */
export function readCatalogueFile<T>(path: string, schema: z.ZodType<T>): T {
  try {
    const parsed = schema.safeParse(parseJson(readFileSync(path)));
    if (parsed.success) return parsed.data;
    throw new Error(z.prettifyError(parsed.error));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, {cause: error});
  }
}
