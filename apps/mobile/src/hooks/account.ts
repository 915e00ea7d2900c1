import {useState} from 'react';
import {fetchAccountExport} from '#/api/account';
import {saveJsonFile} from '#/lib/saveJsonFile';
import {changeAccount} from '#/session/accountChanges';
import {syncNow} from '#/session/syncing';
import {useUiState} from '#/state/store';
import {useDiary} from './diary';
import {currentDay} from './today';

export {requestSignInCode} from '#/api/auth';
export {deleteAccount, signInWithCode, signOut} from '#/session/signInAndOut';

export const useEmail = () => useUiState(state => state.account.user?.email);

export const acceptDisclaimer = () => changeAccount({disclaimerAccepted: true});

/** Where the app opens, by what is still missing. */
export function useEntryStage() {
  const signedIn = useUiState(state => state.account.user !== null);
  const accepted = useUiState(state =>
    Boolean(state.account.user?.disclaimerAcceptedAt),
  );
  const caughtUp = useDiary(view => view.head.caughtUp);
  const hasProfile = useDiary(view => view.profiles.length > 0);
  const hasPace = useDiary(view => view.undated.pace !== undefined);
  const [justSetUp, setJustSetUp] = useState(false);

  const inSetup = signedIn && caughtUp && !hasProfile;
  if (inSetup && !justSetUp) setJustSetUp(true);
  if (!signedIn && justSetUp) setJustSetUp(false);

  if (!signedIn) return 'welcome';
  if (!accepted) return 'disclaimer';
  if (!caughtUp) return 'fetching';
  if (inSetup) return 'setup';
  return justSetUp && !hasPace ? 'pace' : 'home';
}

export async function exportMyData(): Promise<void> {
  await syncNow();
  await saveJsonFile(`rifq-${currentDay()}.json`, await fetchAccountExport());
}
