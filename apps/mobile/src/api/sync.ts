import type {SyncReply, SyncRequest} from '@wellness/core';
import {http} from './http';

export async function exchangeChanges(request: SyncRequest) {
  return (await http.post<SyncReply>('/sync', request)).data;
}
