import type {AccountPatch, User} from '@wellness/core';
import {http} from './http';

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
