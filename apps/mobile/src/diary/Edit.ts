import {
  changeKey,
  monthOf,
  type Change,
  type RecordRef,
  type StepDay,
} from '@wellness/core';
import {pageOf, type Entry, type Head, type Page} from './layout';
import type {DiaryView} from './view';

/** A working copy of the pages that one atomic write changes. */
export class Edit {
  readonly head: Head;
  readonly changedPages: Record<string, Page> = {};
  private readonly before: DiaryView;

  constructor(before: DiaryView) {
    this.before = before;
    this.head = {...before.head};
  }

  entriesIn(names: string[]): Entry[] {
    return names.flatMap(name => Object.values(this.current(name).entries));
  }

  find(ref: RecordRef): Entry | undefined {
    return this.current(pageOf(ref)).entries[changeKey(ref)];
  }

  enqueue(change: Change): void {
    this.put({...this.find(change), change, ticket: this.head.nextTicket++});
  }

  putSynced(change: Change): void {
    const removedAt = change.deleted ? undefined : this.find(change)?.removedAt;
    this.put({change, removedAt});
  }

  markRemoved(ref: RecordRef, removedAt: string | undefined): void {
    const entry = this.find(ref);
    if (entry && !(removedAt && entry.change.deleted))
      this.put({...entry, removedAt});
  }

  drop(name: string, key: string): void {
    delete this.writable(name).entries[key];
  }

  putSteps(stepDay: StepDay): void {
    this.writable(monthOf(stepDay.date)).steps[stepDay.date] = stepDay;
  }

  private put(entry: Entry): void {
    this.writable(pageOf(entry.change)).entries[changeKey(entry.change)] =
      entry;
  }

  private current(name: string): Page {
    const page = this.changedPages[name] ?? this.before.pages[name];
    if (!page)
      throw new Error(`Diary page ${name} was edited before it was read`);
    return page;
  }

  private writable(name: string): Page {
    const {entries, steps} = this.current(name);
    return (this.changedPages[name] ??= {
      entries: {...entries},
      steps: {...steps},
    });
  }
}
