import {z} from 'zod';
import type {Query} from '../db/database';

const MOST_PUSH_TOKENS = 20;

export const pushTokenSchema = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 printable ASCII characters'),
  platform: z.enum(['ios', 'android', 'web']),
});
type PushToken = z.infer<typeof pushTokenSchema>;

/** Drops the oldest tokens past the limit. */
export async function keepPushToken(
  query: Query,
  userId: string,
  {token, platform}: PushToken,
): Promise<void> {
  await query(
    `WITH dropped AS (
       DELETE FROM push_tokens WHERE user_id = $1 AND token IN (
         SELECT token FROM push_tokens WHERE user_id = $1 AND token <> $2
         ORDER BY updated_at DESC OFFSET ${MOST_PUSH_TOKENS - 1})
     )
     INSERT INTO push_tokens (user_id, token, platform)
     SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id, token) DO UPDATE SET platform = $3, updated_at = now()
     RETURNING token`,
    [userId, token, platform],
  );
}

export async function dropPushToken(
  query: Query,
  userId: string,
  token: string,
): Promise<void> {
  await query('DELETE FROM push_tokens WHERE user_id = $1 AND token = $2', [
    userId,
    token,
  ]);
}

export function listPushTokens(query: Query, userId: string) {
  return query<PushToken>(
    'SELECT token, platform FROM push_tokens WHERE user_id = $1 ORDER BY updated_at',
    [userId],
  );
}
