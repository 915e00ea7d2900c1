import {replaceEqualDeep} from '@tanstack/react-query';
import {
  buildDayLogs,
  markMonth,
  type Day,
  type DayLog,
  type Kind,
  type Month,
  type Profile,
  type RecordOf,
} from '@wellness/core';
import {
  EMPTY_HEAD,
  isUnsent,
  UNDATED_PAGE,
  type Entry,
  type Head,
  type Page,
} from './layout';

/** What screens read. Unchanged parts keep their identity, so only their readers render again. */
export interface DiaryView {
  head: Head;
  /** Only the pages read so far. */
  pages: Record<string, Page>;
  logs: Record<Month, Record<Day, DayLog>>;
  /** The versions in those pages, oldest first. */
  profiles: Profile[];
  /** Each kind's records, sorted by key. */
  undated: {[K in Kind]?: RecordOf<K>[]};
}

export const EMPTY_VIEW: DiaryView = {
  head: EMPTY_HEAD,
  pages: {},
  logs: {},
  profiles: [],
  undated: {},
};

const isShown = ({change, removedAt}: Entry) => !change.deleted && !removedAt;
const changesIn = (page: Page) =>
  Object.values(page.entries)
    .filter(isShown)
    .map(entry => entry.change);
const profilesIn = (page: Page) =>
  changesIn(page).flatMap(change =>
    change.kind === 'profile' && !change.deleted ? change.record : [],
  );

function groupByKind(page: Page): DiaryView['undated'] {
  const groups: Record<string, unknown[]> = {};
  for (const key of Object.keys(page.entries).sort()) {
    const entry = page.entries[key]!;
    if (isShown(entry))
      (groups[entry.change.kind] ??= []).push(entry.change.record);
  }
  return groups;
}

export function withPages(
  view: DiaryView,
  pages: Record<string, Page>,
): DiaryView {
  let {undated, profiles} = view;
  const logs = {...view.logs};
  for (const [name, page] of Object.entries(pages)) {
    if (name === UNDATED_PAGE) {
      undated = replaceEqualDeep(undated, groupByKind(page));
    } else {
      logs[name] = replaceEqualDeep(
        logs[name],
        buildDayLogs(changesIn(page), Object.values(page.steps)),
      );
      profiles = [
        ...profiles.filter(({date}) => !date.startsWith(name)),
        ...profilesIn(page),
      ];
    }
  }
  profiles = replaceEqualDeep(
    view.profiles,
    [...profiles].sort((a, b) => (a.date < b.date ? -1 : 1)),
  );
  return {
    head: view.head,
    pages: {...view.pages, ...pages},
    logs,
    profiles,
    undated,
  };
}

/** Works the head's indexes out afresh for the named pages. */
export function reindexed(view: DiaryView, names: string[]): Head {
  const unsentByPage = {...view.head.unsentByPage};
  const calendar = {...view.head.calendar};
  const profileMonths = new Set(view.head.profileMonths);
  for (const name of names) {
    const page = view.pages[name]!;
    unsentByPage[name] = Object.values(page.entries).filter(isUnsent).length;
    if (unsentByPage[name] === 0) delete unsentByPage[name];
    if (name === UNDATED_PAGE) continue;
    calendar[name] = markMonth(Object.values(view.logs[name]!), view.profiles);
    if (profilesIn(page).length > 0) profileMonths.add(name);
    else profileMonths.delete(name);
  }
  return replaceEqualDeep(view.head, {
    ...view.head,
    unsentByPage,
    calendar,
    profileMonths: [...profileMonths].sort(),
  });
}
