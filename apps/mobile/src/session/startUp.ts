import {addDays, localDay, monthOf} from '@wellness/core';
import {credentials} from '#/api/http';
import {diary} from '#/diary';
import {watchConnection} from '#/lib/connection';
import {sweepPhotoCopies} from '#/lib/photo/sweep';
import {sweepExportCopy} from '#/lib/saveJsonFile';
import {store} from '#/state/store';
import {reportFailedSave} from './failedSave';
import {keepUiStateSaved, restoreUiState} from './savedUiState';
import {expireSignIn, wipePhone} from './signInAndOut';
import {keepSyncing} from './syncing';

/** Reads what the first screen needs. It waits for no network. */
export async function startUp(): Promise<void> {
  const today = localDay(new Date());
  const recentMonths = [0, -28].map(offset => monthOf(addDays(today, offset)));
  const [hasTokens] = await Promise.all([
    credentials.restore(),
    restoreUiState(),
    diary.open(recentMonths),
  ]);
  // The iOS keychain outlives an uninstall, so tokens count only beside a stored user.
  if (!hasTokens || !store.getState().account.user) await expireSignIn();

  credentials.onEnded(ending => {
    (ending === 'refresh_refused' ? expireSignIn() : wipePhone(ending)).catch(
      reportFailedSave,
    );
  });
  keepUiStateSaved();
  watchConnection();
  keepSyncing();
  void sweepPhotoCopies();
  void sweepExportCopy();
}
