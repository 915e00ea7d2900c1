// A backup is gzipped lines of JSON: a header, then the rows of each table that it counts.
import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {sum} from '@wellness/core';
import {z} from 'zod';
import {knownMigrations} from '../db/migrate';
import {BACKED_UP, type Table} from './tables';

export const BATCH_ROWS = 1000;

const identitySchema = z.object({
  format: z.literal('rifq-backup'),
  migrations: z.array(z.string()).min(1),
});
const headerSchema = identitySchema.extend({
  madeAt: z.string(),
  tables: z.array(z.object({name: z.enum(BACKED_UP), rows: z.int().min(0)})),
});
export type Header = z.infer<typeof headerSchema>;

export const totalRows = ({tables}: Header) =>
  sum(tables.map(({rows}) => rows));

export function describe({tables}: Header): string {
  const count = (table: Table) => tables.find(({name}) => name === table)?.rows;
  return `accounts: ${count('users')}, records: ${count('records')}`;
}

/** JSON allows these two raw, and newer versions of Node end a line at them. */
export const asLines = (rows: string[]) =>
  `${rows.join('\n')}\n`
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029');

class NewerBackup extends Error {}

function parseHeader(line: string): Header {
  const header: unknown = JSON.parse(line);
  const known = knownMigrations();
  const {migrations} = identitySchema.parse(header);
  if (migrations.some((name, index) => name !== known[index]))
    throw new NewerBackup();
  return headerSchema.parse(header);
}

/** Throws before its end unless the counts and gzip's checksum are right. */
export async function* readBackup(path: string) {
  // An error of either stream reaches the lines.
  const input = pipeline(createReadStream(path), createGunzip(), () => {});
  const lines = createInterface({input})[Symbol.asyncIterator]();
  async function nextLine() {
    const line = await lines.next();
    if (line.done) throw new Error('Rows are missing');
    return line.value;
  }
  try {
    const header = parseHeader(await nextLine());
    for (const {name, rows: count} of header.tables) {
      let left = count;
      do {
        const rows: string[] = [];
        for (; left > 0 && rows.length < BATCH_ROWS; left--)
          rows.push(await nextLine());
        yield {header, table: name, rows};
      } while (left > 0);
    }
    if (!(await lines.next()).done) throw new Error('Rows are left over');
  } finally {
    input.destroy();
  }
}

export function whyUnreadable(path: string, error: unknown): string {
  if (error instanceof NewerBackup)
    return `${path} was made by a newer release. Install that one to restore it.`;
  const {syscall, message} = error as NodeJS.ErrnoException;
  return syscall
    ? `${path} cannot be read (${message}).`
    : `${path} is damaged, or was not made by "rifq backup".`;
}
