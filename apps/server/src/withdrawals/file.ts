import {existsSync} from 'node:fs';
import {appendFile, constants, mkdir, open} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {replaceFile} from '../db/replaceFile';
import type {Withdrawal, WithdrawalKind} from './table';

type Pages = AsyncIterable<Required<Withdrawal>[]>;

const LINE = /^([\da-f]{32}) ([a-z_]+) ([\d-]{10}T[\d:.]+[+-]\d\d:\d\d)$/;

export const withdrawalsPath = (dataDir: string) =>
  join(dataDir, 'withdrawals.txt');

async function* linesOf(pages: Pages) {
  for await (const page of pages)
    yield page.map(({mark, kind, at}) => `${mark} ${kind} ${at}\n`).join('');
}

/** `intact` is false if the file is missing, or has a line that cannot be read. */
export async function readWithdrawals(path: string) {
  const withdrawals: Withdrawal[] = [];
  let intact = existsSync(path);
  for await (const line of intact ? (await open(path)).readLines() : []) {
    const [, mark, kind, at = ''] = LINE.exec(line) ?? [];
    if (mark && Date.parse(at))
      withdrawals.push({mark, kind: kind as WithdrawalKind, at});
    else intact = false;
  }
  return {withdrawals, intact};
}

export async function rewriteWithdrawals(path: string, pages: Pages) {
  await mkdir(dirname(path), {recursive: true, mode: 0o700});
  await replaceFile(path, file => pipeline(linesOf(pages), file));
}

/** Fails if the file is gone, since a new one would lack the earlier lines. */
export async function appendWithdrawals(path: string, pages: Pages) {
  const flag = constants.O_WRONLY | constants.O_APPEND;
  for await (const lines of linesOf(pages))
    await appendFile(path, lines, {flag, flush: true});
}
