import {DEVICE_NAME_LENGTH} from '@wellness/core';
import {eraseAccount} from '#/api/account';
import {redeemSignInCode, revokeRefreshToken} from '#/api/auth';
import {credentials} from '#/api/http';
import {queryClient} from '#/api/queryCache';
import {diary} from '#/diary';
import {queueEverything} from '#/diary/sync';
import {deviceName} from '#/lib/deviceName';
import {sweepPhotoCopies} from '#/lib/photo/sweep';
import {pushRegistry} from './push';
import {cancelAllReminders} from '#/lib/reminders';
import {accountForgotten, signedIn, signInExpired} from '#/state/account';
import {accountLocaleFound} from '#/state/language';
import {store} from '#/state/store';
import {phoneWiped, type WipeReason} from '#/state/welcome';
import {noteRefusedSignIn, serverLostAccountOf} from './lostAccount';
import {syncNow} from './syncing';

async function eraseLocalData(): Promise<void> {
  store.dispatch(accountForgotten());
  queryClient.clear();
  await Promise.all([
    credentials.forget(),
    diary.wipe(),
    cancelAllReminders(),
    sweepPhotoCopies(),
  ]);
}

export function wipePhone(reason: WipeReason | null = null): Promise<void> {
  const erasing = eraseLocalData();
  store.dispatch(phoneWiped(reason));
  return erasing;
}

/** Back to Welcome, with the diary kept for when the same user returns. */
export async function expireSignIn(): Promise<void> {
  const {user} = store.getState().account;
  const noting = noteRefusedSignIn();
  if (user) store.dispatch(signInExpired(user));
  await Promise.all([noting, credentials.forget()]);
}

export async function signInWithCode(
  email: string,
  code: string,
): Promise<void> {
  const {user, accessToken, refreshToken} = await redeemSignInCode(
    email,
    code,
    deviceName().slice(0, DEVICE_NAME_LENGTH),
  );
  if (diary.view.head.ownerId !== user.id) {
    if (await serverLostAccountOf(user.email)) await queueEverything(diary);
    else await eraseLocalData();
    await diary.claimFor(user.id);
    store.dispatch(accountLocaleFound(user.locale));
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
