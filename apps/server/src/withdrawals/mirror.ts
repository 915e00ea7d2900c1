import pLimit from 'p-limit';
import type {Logger} from 'pino';
import type {Database, Query} from '../db/database';
import {
  appendWithdrawals,
  readWithdrawals,
  rewriteWithdrawals,
  withdrawalsPath,
} from './file';
import {
  addWithdrawals,
  enforceWithdrawals,
  ensureBeginning,
  pagesAfter,
  type WithdrawalKind,
} from './table';

const MIRROR_EVERY_MS = 1000;

/** How far the table has come, in a history that changes its `epoch` with any restore. */
interface Head {
  epoch: string;
  position: string;
}

export type Withdrawals = Awaited<ReturnType<typeof openWithdrawals>>;

/**
 * Copies of the server share withdrawals through the database, and each keeps
 * them all in a file, which a restore of the database does not touch.
 */
export async function openWithdrawals(
  db: Database,
  dataDir: string,
  log: Logger,
) {
  const path = withdrawalsPath(dataDir);
  const inTurn = pLimit(1);
  /** Undefined while the file and the table may each hold what the other lacks. */
  let mirrored: Head | undefined;

  async function reconcile() {
    const {withdrawals} = await readWithdrawals(path);
    await db.transaction(async query => {
      await addWithdrawals(query, withdrawals);
      await ensureBeginning(query);
    });
    await enforceWithdrawals(db.query);
    await rewriteWithdrawals(path, pagesAfter(db.query, '0'));
  }

  async function mirror() {
    const [head] = await db.query<Head>(
      'SELECT current_epoch() AS epoch, coalesce(max(position), 0) AS position FROM withdrawals',
    );
    if (!mirrored || mirrored.epoch !== head!.epoch) await reconcile();
    else if (mirrored.position !== head!.position)
      await appendWithdrawals(path, pagesAfter(db.query, mirrored.position));
    mirrored = head;
  }

  const catchUp = () =>
    inTurn(() =>
      mirror().catch((error: unknown) => {
        if (mirrored) log.error({error}, 'Withdrawals are not being mirrored');
        mirrored = undefined;
      }),
    );

  await mirror().catch((error: Error) => {
    throw new Error(
      `the record of withdrawals cannot be kept in DATA_DIR: ${error.message}`,
    );
  });

  return {
    /** Runs `takeBack` and records the marks that it returns, on disk too. Resolves to how many there were. */
    async record(
      kind: WithdrawalKind,
      takeBack: (query: Query) => Promise<{mark: string}[]>,
    ): Promise<number> {
      const count = await db.transaction(async query => {
        const marks = await takeBack(query);
        await addWithdrawals(
          query,
          marks.map(({mark}) => ({mark, kind})),
        );
        return marks.length;
      });
      if (count > 0) await catchUp();
      return count;
    },

    /** Follows the other copies, and any restore under a running server. Returns the way to stop. */
    keepMirrored() {
      const timer = setInterval(() => {
        if (inTurn.activeCount === 0) void catchUp();
      }, MIRROR_EVERY_MS);
      return () => {
        clearInterval(timer);
        return catchUp();
      };
    },
  };
}
