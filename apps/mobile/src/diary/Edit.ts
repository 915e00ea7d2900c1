import {changeKey, monthOf, type Change, type StepDay} from '@wellness/core';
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

  entriesIn(name: string): Entry[] {
    return Object.values(this.current(name).entries);
  }

  /** The stored version of the record that `change` is about. */
  find(change: Change): Entry | undefined {
    return this.current(pageOf(change)).entries[changeKey(change)];
  }

  enqueue(change: Change): void {
    this.writable(pageOf(change)).entries[changeKey(change)] = {
      change,
      ticket: this.head.nextTicket++,
    };
  }

  putSynced(change: Change): void {
    this.writable(pageOf(change)).entries[changeKey(change)] = {change};
  }

  drop(change: Change): void {
    delete this.writable(pageOf(change)).entries[changeKey(change)];
  }

  putSteps(stepDay: StepDay): void {
    this.writable(monthOf(stepDay.date)).steps[stepDay.date] = stepDay;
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
