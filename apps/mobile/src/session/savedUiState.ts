import {shallowEqual} from 'react-redux';
import {storedValue} from '#/lib/storage';
import {accountRestored} from '#/state/account';
import {languageRestored} from '#/state/language';
import {store, type UiState} from '#/state/store';
import {welcomeRestored} from '#/state/welcome';
import {reportFailedSave} from './failedSave';

const saved = storedValue<
  Pick<UiState, 'account' | 'language'> & Partial<Pick<UiState, 'welcome'>>
>('ui');

export async function restoreUiState(): Promise<void> {
  const state = await saved.read();
  if (!state) return;
  store.dispatch(languageRestored(state.language));
  store.dispatch(accountRestored(state.account));
  if (state.welcome) store.dispatch(welcomeRestored(state.welcome));
}

function lastingState() {
  const {account, language, welcome} = store.getState();
  return {account, language, welcome};
}

export function keepUiStateSaved(): void {
  let last = lastingState();
  store.subscribe(() => {
    const state = lastingState();
    if (shallowEqual(state, last)) return;
    last = state;
    // A wiped phone stays empty until someone uses it again.
    if (state.account.user || state.welcome.email || state.language.unsent)
      saved.write(state).catch(reportFailedSave);
  });
}
