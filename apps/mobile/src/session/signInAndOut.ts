import {eraseAccount} from '#/api/account';
import {redeemSignInCode, revokeRefreshToken} from '#/api/auth';
import {credentials} from '#/api/http';
import {queryClient} from '#/api/queryCache';
import {diary} from '#/diary';
import {queueEverything} from '#/diary/sync';
import {sweepPhotoCopies} from '#/lib/photo/sweep';
import {pushRegistry} from './push';
import {cancelAllReminders} from '#/lib/reminders';
import {accountForgotten, signedIn, signInExpired} from '#/state/account';
import {store} from '#/state/store';
import {noteRefusedSignIn, serverLostAccountOf} from './lostAccount';
import {syncNow} from './syncing';

export async function wipePhone(): Promise<void> {
  store.dispatch(accountForgotten());
  queryClient.clear();
  await Promise.all([
    credentials.forget(),
    diary.wipe(),
    cancelAllReminders(),
    sweepPhotoCopies(),
  ]);
}

/** Back to Welcome, with the diary kept for when the same user returns. */
export async function expireSignIn(): Promise<void> {
  const noting = noteRefusedSignIn();
  store.dispatch(signInExpired());
  await Promise.all([noting, credentials.forget()]);
}

export async function signInWithCode(
  email: string,
  code: string,
): Promise<void> {
  const {user, accessToken, refreshToken} = await redeemSignInCode(email, code);
  if (diary.view.head.ownerId !== user.id) {
    if (await serverLostAccountOf(user.email)) await queueEverything(diary);
    else await wipePhone();
    await diary.claimFor(user.id);
  }
  await credentials.keep({accessToken, refreshToken});
  store.dispatch(signedIn(user));
  void syncNow();
}

export async function signOut(): Promise<void> {
  await pushRegistry.unregister();
  const refreshToken = credentials.refreshToken();
  // Offline, the token is left to expire: no copy of it remains.
  if (refreshToken) revokeRefreshToken(refreshToken).catch(() => {});
  await wipePhone();
}

export async function deleteAccount(): Promise<void> {
  await eraseAccount();
  await wipePhone();
}
