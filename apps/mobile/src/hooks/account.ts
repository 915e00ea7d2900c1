import type {ProfileChanges} from '@wellness/core';
import {fetchAccountExport} from '#/api/account';
import {requestSignInCode} from '#/api/auth';
import {diary} from '#/diary';
import {saveJsonFile} from '#/lib/saveJsonFile';
import {changeAccount} from '#/session/accountChanges';
import {syncNow} from '#/session/syncing';
import {store, useUiState} from '#/state/store';
import {codeAbandoned, codeAwaited, setupFinished} from '#/state/welcome';
import {useDiary} from './diary';
import {saveProfile} from './profile';
import {currentDay} from './today';

export {deleteAccount, signInWithCode, signOut} from '#/session/signInAndOut';

export const useEmail = () => useUiState(state => state.account.user?.email);

export const useWelcome = () => useUiState(state => state.welcome);

export async function askForCode(email: string): Promise<void> {
  const {locale} = store.getState().language;
  const {delivery} = await requestSignInCode(email, locale);
  store.dispatch(codeAwaited({email, delivery}));
}

export const enterEarlierCode = (email: string) =>
  void store.dispatch(codeAwaited({email, delivery: 'email'}));

export const changeEmail = () => void store.dispatch(codeAbandoned());

export const acceptDisclaimer = () => changeAccount({disclaimerAccepted: true});

export function finishSetup(profile: ProfileChanges): Promise<boolean> {
  store.dispatch(setupFinished());
  return saveProfile(profile);
}

/** Where the app opens, by what is still missing. */
export function useEntryStage() {
  const signedIn = useUiState(state => state.account.user !== null);
  const accepted = useUiState(state =>
    Boolean(state.account.user?.disclaimerAcceptedAt),
  );
  const caughtUp = useDiary(view => view.head.caughtUp);
  const hasProfile = useDiary(view => view.profiles.length > 0);
  const hasPace = useDiary(view => view.undated.pace !== undefined);
  const setUpHere = useUiState(state => state.welcome.setUpHere);

  if (!signedIn) return 'welcome';
  if (!accepted) return 'disclaimer';
  if (!caughtUp) return 'fetching';
  if (!hasProfile) return 'setup';
  return setUpHere && !hasPace ? 'pace' : 'home';
}

/** What the server does not have yet is added as `unsent`. Resolves to whether there was any. */
export async function exportMyData(): Promise<boolean> {
  await syncNow();
  const unsent = (await diary.readUnsent()).map(({change, removedAt}) => ({
    kind: change.kind,
    record: change.record,
    deleted: removedAt ? true : change.deleted,
  }));
  const synced = await fetchAccountExport();
  await saveJsonFile(
    `rifq-${currentDay()}.json`,
    // Joined as text, since years of entries take a phone seconds to parse.
    `${synced.slice(0, -1)},"unsent":${JSON.stringify(unsent)}}`,
  );
  return unsent.length > 0;
}
