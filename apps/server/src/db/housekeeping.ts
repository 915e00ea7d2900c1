import type {Query} from './database';

export const HOUSEKEEPING_MS = 10 * 60_000;

export async function keepHouse(
  query: Query,
  {embedded}: {embedded: boolean},
): Promise<void> {
  await query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await query('DELETE FROM sessions WHERE expires_at <= now()');
  await query('DELETE FROM allowances WHERE expires_at <= now()');
  if (!embedded) return;
  // The embedded database has no autovacuum and no checkpointer.
  await query('VACUUM ANALYZE');
  await query('CHECKPOINT');
}
