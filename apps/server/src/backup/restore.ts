import {connect} from '../db/connect';
import type {Query} from '../db/database';
import {migrate} from '../db/migrate';
import {createLog, type Print} from '../log';
import type {Settings} from '../settings';
import {
  readWithdrawals,
  rewriteWithdrawals,
  withdrawalsPath,
} from '../withdrawals/file';
import {
  addWithdrawals,
  enforceWithdrawals,
  ensureBeginning,
  pagesAfter,
  type Withdrawal,
} from '../withdrawals/table';
import {
  describe,
  readBackup,
  totalRows,
  whyUnreadable,
  type Header,
} from './format';
import {progressOf} from './progress';
import {BACKED_UP, isRifqDatabase, NOT_BACKED_UP} from './tables';

// Withdrawals are only ever added to.
const REPLACED = [...BACKED_UP, ...NOT_BACKED_UP].filter(
  table => table !== 'withdrawals',
);

/** Reads the whole file, without opening the database. */
async function check(path: string, print: Print) {
  const advance = progressOf('Checking', print);
  const withdrawals: Withdrawal[] = [];
  let header: Header | undefined;
  try {
    for await (const batch of readBackup(path)) {
      header = batch.header;
      if (batch.table === 'withdrawals')
        withdrawals.push(
          ...batch.rows.map(row => JSON.parse(row) as Withdrawal),
        );
      advance(batch.rows.length, totalRows(header));
    }
    if (!header) throw new Error('No tables');
    return {header, withdrawals};
  } catch (error) {
    throw new Error(`${whyUnreadable(path, error)} Nothing was changed.`);
  }
}

/** The rows go into the schema that they came from, which is then upgraded like any other. */
async function load(query: Query, path: string, header: Header, print: Print) {
  const advance = progressOf('Restoring', print);
  // This fails on another program's tables of the same names, before they could be dropped.
  if (!(await isRifqDatabase(query))) await migrate(query);
  await query(
    `DROP TABLE IF EXISTS ${REPLACED.join()}; DROP FUNCTION IF EXISTS current_epoch`,
  );
  await migrate(query, header.migrations.length);
  for await (const {table, rows} of readBackup(path)) {
    if (REPLACED.includes(table)) {
      await query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [`[${rows.join()}]`],
      );
    }
    advance(rows.length, totalRows(header));
  }
  await migrate(query);
}

/** The record gets a new beginning, so that it vouches for no earlier backup either. */
async function withdrawEverything(query: Query) {
  await query(`
    DELETE FROM sessions;
    DELETE FROM push_tokens;
    UPDATE users SET ai_consent_version = NULL, ai_consent_at = NULL, ai_consent_turn = gen_random_uuid();
    DELETE FROM withdrawals WHERE kind = 'beginning'`);
}

/** Replaces the database with the backup, less what has been withdrawn since. It does all of that or nothing. */
export async function restore(settings: Settings, path: string, print: Print) {
  const backup = await check(path, print);
  const {forUpkeep: db, close} = await connect(
    settings,
    createLog(settings.LOG_LEVEL, print),
    {
      queryTimeoutMs: 0,
      onSetAside: folder =>
        print(`The present database does not open. It was moved to ${folder}`),
    },
  );
  try {
    const recordPath = withdrawalsPath(settings.DATA_DIR);
    const record = await readWithdrawals(recordPath);
    const recorded = new Set(record.withdrawals.map(({mark}) => mark));
    // A record that lacks anything of the backup's is another install's, or stopped before it.
    const recordHolds =
      record.intact &&
      backup.withdrawals.length > 0 &&
      backup.withdrawals.every(({mark}) => recorded.has(mark));

    await db.transaction(async query => {
      await load(query, path, backup.header, print);
      await addWithdrawals(
        query,
        record.withdrawals.concat(backup.withdrawals),
      );
      await enforceWithdrawals(query);
      if (!recordHolds) await withdrawEverything(query);
      await ensureBeginning(query);
      await query(`ANALYZE ${BACKED_UP.join()}`);
      await rewriteWithdrawals(recordPath, pagesAfter(query, '0'));
    });

    print(
      `Restored the backup of ${backup.header.madeAt} (${describe(backup.header)}).`,
    );
    print(
      recordHolds
        ? 'Deletions, revocations and sign-outs since then still hold.'
        : `${recordPath} had no whole record of what was withdrawn since then. Everyone must sign in and consent again, and an account deleted since then may be back.`,
    );
  } finally {
    await close();
  }
}
