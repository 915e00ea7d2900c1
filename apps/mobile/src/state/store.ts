import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {showLanguage} from '#/i18n';
import {account} from './account';
import {language, shownDigits} from './language';
import {syncHealth} from './syncHealth';
import {welcome} from './welcome';

export const store = configureStore({
  reducer: combineSlices(account, language, syncHealth, welcome),
});
export type UiState = ReturnType<typeof store.getState>;
export const useUiState = useSelector.withTypes<UiState>();

function applyLanguage() {
  const state = store.getState();
  showLanguage(state.language.locale, shownDigits(state));
}
applyLanguage();
store.subscribe(applyLanguage);
