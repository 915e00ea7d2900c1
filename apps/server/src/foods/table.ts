import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import type {z} from 'zod';

export interface Located {
  /** File and line, for error messages. */
  where: string;
}

export function contentError({where}: Located, cause: string): Error {
  return new Error(`${where}: ${cause}`);
}

function readLines(path: string): (Located & {cells: string[]})[] {
  const lines: (Located & {cells: string[]})[] = [];
  try {
    parse(new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(path)), {
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(cells, context) {
        lines.push({cells, where: `${path}, line ${context.lines}`});
        return null;
      },
    });
  } catch (error) {
    const {message} = error as Error;
    throw contentError({where: path}, `unreadable as UTF-8 CSV. ${message}`);
  }
  return lines;
}

/** Reads a CSV file whose header names the schema's fields, in any order. */
export function readTable<Shape extends z.ZodRawShape>(
  path: string,
  schema: z.ZodObject<Shape>,
): (z.output<typeof schema> & Located)[] {
  const [header = {cells: [], where: path}, ...lines] = readLines(path);
  const columns = header.cells.map(cell => cell.toLowerCase());
  const missing = Object.keys(schema.shape).filter(
    field => !columns.includes(field),
  );
  if (missing.length > 0) {
    throw contentError(
      header,
      `the header lacks these comma-separated columns: ${missing.join(',')}`,
    );
  }
  return lines.map(({cells, where}) => {
    if (cells.some((cell, at) => cell && !columns[at])) {
      throw contentError({where}, 'too many cells; quote text with a comma');
    }
    const row = schema.safeParse(
      Object.fromEntries(
        columns.map((name, at) => [
          name,
          cells[at]?.replace(/\s+/g, ' ') ?? '',
        ]),
      ),
    );
    if (row.success) return {...row.data, where};
    const causes = row.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw contentError({where}, causes.join('; '));
  });
}

export function keyedBy<Row extends Located>(
  rows: Row[],
  keyOf: (row: Row) => string,
): Map<string, Row> {
  const keyed = new Map<string, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    const earlier = keyed.get(key);
    if (earlier) {
      throw contentError(row, `"${key}" is already in ${earlier.where}`);
    }
    keyed.set(key, row);
  }
  return keyed;
}
