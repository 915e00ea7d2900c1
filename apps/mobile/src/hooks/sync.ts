import {diary} from '#/diary';
import {unsentCount} from '#/diary/sync';
import {clearSetAside} from '#/diary/writes';
import {reportFailedSave} from '#/session/failedSave';
import {useUiState} from '#/state/store';
import {useDiary} from './diary';

export {syncNow} from '#/session/syncing';

export const useUnsentCount = () => useDiary(view => unsentCount(view.head));
export const useSyncFailing = () =>
  useUiState(state => state.syncHealth.failuresInARow > 0);
export const useSetAside = () => useDiary(view => view.head.setAside);
export const useAccountFull = () => useDiary(view => view.head.accountFull);
export const dismissSetAside = () =>
  clearSetAside(diary).catch(reportFailedSave);
export const useRevocationUnsent = () =>
  useUiState(state => state.account.unsentRevocationAt !== null);
