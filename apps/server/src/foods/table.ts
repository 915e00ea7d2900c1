import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';
import {split} from './cells';

export interface Located {
  /** File and line, for error messages. */
  where: string;
}

export function contentError({where}: Located, cause: string): Error {
  return new Error(`${where}: ${cause}`);
}

function readText(path: string): string {
  const text = new TextDecoder().decode(readFileSync(path));
  const broken = text.split('\n').findIndex(line => /[\ufffd\0]/.test(line));
  if (broken < 0) return text;
  throw contentError(
    {where: `${path}, line ${broken + 1}`},
    'this is not UTF-8 text; save the file as "CSV UTF-8"',
  );
}

/** Blanks a title or Excel's "sep=" line above the header, so that later lines keep their numbers. */
function withoutTitle(text: string, fields: string[]): string {
  const lines = text.split(/\r\n|\n|\r/);
  const cellsOf = (line: string) =>
    split(line.toLowerCase().replaceAll('"', '').replace(/[;\t]/g, ','), ',');
  const header = lines.findIndex(
    line =>
      cellsOf(line).filter(cell => fields.includes(cell)).length >=
      Math.min(2, fields.length),
  );
  // A row that sorting has moved above the header is no title, and must not be lost.
  const isTitle = (line: string) =>
    line.startsWith('sep=') ||
    cellsOf(line).length < Math.min(3, fields.length);
  return header > 0 && lines.slice(0, header).every(isTitle)
    ? lines.fill('', 0, header).join('\n')
    : text;
}

function readLines(
  path: string,
  fields: string[],
): (Located & {cells: string[]})[] {
  const text = withoutTitle(readText(path), fields);
  const lines: (Located & {cells: string[]})[] = [];
  try {
    parse(text, {
      // Excel separates with semicolons where the comma is the decimal mark.
      delimiter: /[,;\t]/.exec(text)?.[0],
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
    // An unclosed quote is noticed only lines later, so name the last good row.
    const where = lines.at(-1)?.where ?? path;
    const {message} = error as Error;
    throw contentError({where}, `the next row is not valid CSV. ${message}`);
  }
  return lines;
}

/** Reads a CSV file whose header names the schema's fields, in any order. */
export function readTable<Shape extends z.ZodRawShape>(
  path: string,
  schema: z.ZodObject<Shape>,
): (z.output<typeof schema> & Located)[] {
  const [header = {cells: [], where: path}, ...lines] = readLines(
    path,
    Object.keys(schema.shape),
  );
  const columns = header.cells.map(cell => cell.toLowerCase());
  const unclear = Object.entries(schema.shape).flatMap(([field, cell]) => {
    const count = columns.filter(column => column === field).length;
    return count === 1 || (count === 0 && cell instanceof z.ZodOptional)
      ? []
      : field;
  });
  if (unclear.length > 0) {
    throw contentError(
      header,
      `the first row must name each of these columns once: ${unclear.join(', ')}`,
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
