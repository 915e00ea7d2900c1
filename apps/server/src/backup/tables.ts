import type {Query} from '../db/database';

/** What a backup holds, in an order that their foreign keys allow. */
export const BACKED_UP = [
  'withdrawals',
  'trial_secret',
  'sign_ups',
  'users',
  'sessions',
  'push_tokens',
  'records',
] as const;
export type Table = (typeof BACKED_UP)[number];

/** What a restore makes afresh. */
export const NOT_BACKED_UP = ['migrations', 'sign_in_codes', 'allowances'];

export const hasTable = async (query: Query, table: Table) =>
  (await query('SELECT WHERE to_regclass($1) IS NOT NULL', [table])).length > 0;

export const isRifqDatabase = (query: Query) => hasTable(query, 'sign_ups');
