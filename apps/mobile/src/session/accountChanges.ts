import type {AccountPatch, User} from '@wellness/core';
import {patchAccount} from '#/api/account';
import {createTurns} from '#/lib/turns';
import {revocationSent, userReported} from '#/state/account';
import {localeSent} from '#/state/language';
import {store} from '#/state/store';

// In turns, so that a grant can never overtake the revocation before it, nor an old answer a new one.
const inTurn = createTurns();

const report = (user: User) => void store.dispatch(userReported(user));

async function sendRevocation() {
  const {unsentRevocationAt, revocation} = store.getState().account;
  if (!unsentRevocationAt) return;
  report(
    await patchAccount({
      aiConsent: false,
      declined: revocation?.declined,
      // An age holds even if this phone's clock is wrong.
      decided: revocation && {
        msAgo: Math.max(Date.now() - Date.parse(unsentRevocationAt), 0),
        notBefore: revocation.notBefore,
      },
    }),
  );
  if (store.getState().account.revocation === revocation)
    store.dispatch(revocationSent());
}

async function sendLocale() {
  const {locale, unsent} = store.getState().language;
  if (!unsent) return;
  report(await patchAccount({locale}));
  store.dispatch(localeSent(locale));
}

/** Tells the server what was chosen on this phone without waiting for it. */
export const sendUnsentChoices = () =>
  inTurn(() => sendRevocation().then(sendLocale));

/** Makes a call that answers with the user, after any unsent revocation. Rejects without a connection. */
export const callAccount = (call: () => Promise<User>) =>
  inTurn(() => sendRevocation().then(call).then(report));

export const changeAccount = (patch: AccountPatch) =>
  callAccount(() => patchAccount(patch));
