import {fetchAccount, patchAccount} from '#/api/account';
import {serverTime} from '#/api/http';
import {consentRevoked, consentState} from '#/state/account';
import {store} from '#/state/store';
import {callAccount, sendUnsentChoices} from './accountChanges';
import {syncSoon} from './syncing';

/** How long after it was sent a grant may still arrive, and be dated. */
const GRANT_IN_FLIGHT_MS = 120_000;

let withdrawals = 0;

export const hasConsent = () => consentState(store.getState()) === 'granted';

/** Asks the server whether consent stands, for its current disclosure. No image may leave unless this has just said yes. */
export async function confirmConsent(signal?: AbortSignal): Promise<boolean> {
  if (hasConsent()) await callAccount(() => fetchAccount(signal));
  return hasConsent();
}

/** Learns what other phones have decided. Never rejects. */
export const refreshAccount = () =>
  callAccount(() => fetchAccount()).catch(() => {});

/** Needs a connection, and rejects without one. */
export function grantConsent(disclosureVersion: string): Promise<void> {
  const withdrawalsAtTap = withdrawals;
  return callAccount(() =>
    withdrawals === withdrawalsAtTap
      ? patchAccount({
          aiConsent: true,
          disclosureVersion,
          aiConsentTurn: store.getState().account.user?.aiConsentTurn,
        })
      : fetchAccount(),
  );
}

function withdraw({declined = false, holdsForMs = 0} = {}) {
  const knownGrantAt = store.getState().account.user?.aiConsentAt ?? 0;
  const notBefore = Math.max(
    serverTime() + holdsForMs,
    new Date(knownGrantAt).getTime(),
  );
  withdrawals++;
  store.dispatch(
    consentRevoked({
      at: new Date().toISOString(),
      notBefore: new Date(notBefore).toISOString(),
      declined,
    }),
  );
  sendUnsentChoices().catch(() => syncSoon());
}

/** Acts on this phone at once. The server is told as soon as it can be reached. */
export const revokeConsent = () => withdraw();

/** For "Not now" after "I agree", whether that has reached the server, is on its way or was lost. */
export const takeBackGrant = ({askAgain}: {askAgain: boolean}) =>
  withdraw({declined: askAgain, holdsForMs: GRANT_IN_FLIGHT_MS});
