import type {AccountPatch, Session, User} from '@wellness/core';
import {http} from './http';

export async function fetchAccount(signal?: AbortSignal) {
  return (await http.get<User>('/account', {signal})).data;
}

export async function fetchSessions() {
  return (await http.get<{sessions: Session[]}>('/account/sessions')).data
    .sessions;
}

export async function endSession(which: string) {
  await http.delete(`/account/sessions/${which}`);
}

export async function patchAccount(patch: AccountPatch) {
  return (await http.patch<User>('/account', patch)).data;
}

export async function eraseAccount() {
  await http.delete('/account');
}

export async function fetchAccountExport() {
  return (
    await http.get<string>('/account/export', {
      responseType: 'text',
      timeout: 120_000,
    })
  ).data;
}
