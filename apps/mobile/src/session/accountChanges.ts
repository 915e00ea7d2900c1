import type {AccountPatch} from '@wellness/core';
import {patchAccount} from '#/api/account';
import {createTurns} from '#/lib/turns';
import {revocationSent, userReported} from '#/state/account';
import {store} from '#/state/store';

// In turns, so that a grant can never overtake the revocation before it.
const inTurn = createTurns();

async function send(patch: AccountPatch) {
  store.dispatch(userReported(await patchAccount(patch)));
}

export function sendUnsentRevocation(): Promise<void> {
  return inTurn(async () => {
    if (!store.getState().account.unsentRevocationAt) return;
    await send({aiConsent: false});
    store.dispatch(revocationSent());
  });
}

/** Needs a connection, and rejects without one. */
export async function changeAccount(patch: AccountPatch): Promise<void> {
  await sendUnsentRevocation();
  await inTurn(() => send(patch));
}
