import {onlineManager} from '@tanstack/react-query';
import type {SyncRequest} from '@wellness/core';
import {exchangeChanges} from '#/api/sync';
import {diary} from '#/diary';
import {syncDiary} from '#/diary/sync';
import {onForeground} from '#/lib/connection';
import {createTurns} from '#/lib/turns';
import {userReported} from '#/state/account';
import {store} from '#/state/store';
import {syncFailed, syncSucceeded} from '#/state/syncHealth';
import {sendUnsentChoices} from './accountChanges';

const AFTER_WRITE_MS = 400;
const LONGEST_RETRY_MS = 5 * 60_000;

const inTurn = createTurns();
let waiting: Promise<void> | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const currentUser = () => store.getState().account.user;

async function exchange(request: SyncRequest) {
  await sendUnsentChoices();
  const before = currentUser();
  const reply = await exchangeChanges(request);
  // If the account changed meanwhile, this reply may describe it as it was.
  if (currentUser() === before) store.dispatch(userReported(reply.user));
  return reply;
}

async function attempt() {
  waiting = null;
  clearTimeout(timer);
  if (!currentUser()) return;
  try {
    await syncDiary(diary, exchange);
    store.dispatch(syncSucceeded());
  } catch {
    store.dispatch(syncFailed());
    const backOffMs = Math.min(
      1000 * 2 ** store.getState().syncHealth.failuresInARow,
      LONGEST_RETRY_MS,
    );
    syncSoon(backOffMs * (0.5 + Math.random() / 2));
  }
}

/** Never rejects: a failure is counted and tried again later. */
export function syncNow(): Promise<void> {
  return (waiting ??= inTurn(attempt));
}

export function syncSoon(delayMs = AFTER_WRITE_MS): void {
  clearTimeout(timer);
  timer = setTimeout(() => onlineManager.isOnline() && void syncNow(), delayMs);
}

export function keepSyncing(): void {
  onlineManager.subscribe(() => syncSoon(0));
  onForeground(() => syncSoon(0));
  syncSoon(0);
}
