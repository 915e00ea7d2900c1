import {alignProfiles, changeKey, mergeChanges} from '@wellness/core';
import type {Edit} from './Edit';
import {
  everyPage,
  pageOf,
  STORE_FORMAT,
  UNDATED_PAGE,
  type Page,
} from './layout';

/** An earlier release files the kinds that it does not know as undated, by id. */
export function misfiledIn(undated: Page) {
  return Object.entries(undated.entries).filter(
    ([key, {change}]) =>
      key !== changeKey(change) || pageOf(change) !== UNDATED_PAGE,
  );
}

/** Brings a store of an earlier format up to date. It needs every page read. */
export function upgrade(edit: Edit, undated: Page): void {
  const names = new Set(everyPage(edit.head));
  for (const [key, {change}] of misfiledIn(undated)) {
    edit.drop(UNDATED_PAGE, key);
    edit.putSynced(mergeChanges(edit.find(change)?.change, change));
    names.add(pageOf(change));
  }
  // Format 1 kept weigh-ins only as profile versions. The server derives the same records.
  const changes = edit.entriesIn([...names]).map(entry => entry.change);
  for (const change of alignProfiles(changes, '')) {
    const version = edit.find({...change, kind: 'profile'});
    if (version?.ticket) edit.enqueue(change);
    else edit.putSynced(change);
  }
  edit.head.format = STORE_FORMAT;
}
