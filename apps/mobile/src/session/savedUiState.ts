import {storedValue} from '#/lib/storage';
import {accountRestored} from '#/state/account';
import {languageRestored} from '#/state/language';
import {store, type UiState} from '#/state/store';
import {reportFailedSave} from './failedSave';

const saved = storedValue<Pick<UiState, 'account' | 'language'>>('ui');

export async function restoreUiState(): Promise<void> {
  const state = await saved.read();
  if (!state) return;
  store.dispatch(languageRestored(state.language));
  store.dispatch(accountRestored(state.account));
}

export function keepUiStateSaved(): void {
  let last = store.getState();
  store.subscribe(() => {
    const {account, language} = store.getState();
    const changed = account !== last.account || language !== last.language;
    last = store.getState();
    if (changed && account.user)
      saved.write({account, language}).catch(reportFailedSave);
  });
}
