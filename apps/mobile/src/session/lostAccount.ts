import {howSignInEnded} from '#/api/auth';
import {credentials} from '#/api/http';
import {storedValue} from '#/lib/storage';
import {store} from '#/state/store';

// The token opens nothing any more, so it needs no keychain.
const refused = storedValue<{email: string; refreshToken: string}>(
  'refusedSignIn',
);

export async function noteRefusedSignIn(): Promise<void> {
  const email = store.getState().account.user?.email;
  const refreshToken = credentials.refreshToken();
  if (email && refreshToken) await refused.write({email, refreshToken});
}

/** A restore can lose a recent account. Its owner then signs in to a new one, and this phone has the only copy. */
export async function serverLostAccountOf(email: string): Promise<boolean> {
  const last = await refused.read();
  return (
    last?.email === email &&
    (await howSignInEnded(last.refreshToken)) === 'refresh_refused'
  );
}
