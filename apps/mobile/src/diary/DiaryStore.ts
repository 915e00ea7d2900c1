import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {letScreenDraw} from '#/lib/letScreenDraw';
import {createTurns} from '#/lib/turns';
import {Edit} from './Edit';
import {
  EMPTY_HEAD,
  EMPTY_PAGE,
  everyPage,
  HEAD_KEY,
  inheritedProfilePage,
  isUnsent,
  pageOf,
  storageKey,
  STORE_FORMAT,
  UNDATED_PAGE,
  type Entry,
  type Head,
  type Page,
} from './layout';
import {misfiledIn, upgrade} from './upgrade';
import {EMPTY_VIEW, reindexed, withPages, type DiaryView} from './view';

type KeyValueStore = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'clear'
>;

/** The phone's copy of the diary, read a month at a time. Every write goes through `edit`. */
export class DiaryStore {
  view = EMPTY_VIEW;
  /** Rises at each wipe, so that work begun before it can tell. */
  generation = 0;
  private readonly storage: KeyValueStore;
  private readonly inTurn = createTurns();
  private readonly listeners = new Set<() => void>();
  private readonly wanted = new Set([UNDATED_PAGE]);

  constructor(storage: KeyValueStore) {
    this.storage = storage;
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  async open(names: string[]): Promise<void> {
    const {head, pages} = await this.inTurn(async () => {
      const stored = await this.storage.getItem(HEAD_KEY);
      const head = {...EMPTY_HEAD, ...(JSON.parse(stored ?? '{}') as Head)};
      if (head.format > STORE_FORMAT)
        throw new Error(`Unknown store format ${head.format}`);
      this.view = {...EMPTY_VIEW, head};
      return this.readMissing(names);
    });
    if (head.format === STORE_FORMAT) return;
    const undated = pages[UNDATED_PAGE]!;
    const homes = misfiledIn(undated).map(([, {change}]) => pageOf(change));
    await this.edit([...everyPage(head), ...homes], edit =>
      upgrade(edit, undated),
    );
  }

  read(names: string[]): Promise<DiaryView> {
    return this.inTurn(() => this.readMissing(names));
  }

  async readUnsent(): Promise<Entry[]> {
    const {head, pages} = await this.read(
      Object.keys(this.view.head.unsentByPage),
    );
    return Object.keys(head.unsentByPage)
      .flatMap(name => Object.values(pages[name]!.entries))
      .filter(isUnsent);
  }

  /** Shows the change at once, then stores it in one call. If that fails, the change is taken back. */
  edit(names: string[], apply: (edit: Edit) => void): Promise<void> {
    const {generation} = this;
    return this.inTurn(async () => {
      if (generation !== this.generation) return;
      const before = await this.readMissing(names);
      const edit = new Edit(before);
      apply(edit);
      if (!edit.head.ownerId) return;

      const after = withPages({...before, head: edit.head}, edit.changedPages);
      const head = reindexed(after, Object.keys(edit.changedPages));
      this.show({...after, head});
      await letScreenDraw();
      const values = {[HEAD_KEY]: JSON.stringify(head)};
      for (const [name, page] of Object.entries(edit.changedPages)) {
        values[storageKey(name)] = JSON.stringify(page);
      }
      try {
        await this.storage.setMany(values);
      } catch (error) {
        this.show(before);
        throw error;
      }
    });
  }

  claimFor(ownerId: string): Promise<void> {
    return this.edit([], ({head}) => (head.ownerId = ownerId));
  }

  /** Erases the whole underlying store. Nothing is written again until someone claims it. */
  wipe(): Promise<void> {
    this.generation++;
    return this.inTurn(async () => {
      await this.storage.clear();
      this.show(EMPTY_VIEW);
    });
  }

  private async readMissing(names: string[]): Promise<DiaryView> {
    for (const name of names) this.wanted.add(name);
    const inherited = names.flatMap(
      name => inheritedProfilePage(this.view.head, name) ?? [],
    );
    const missing = [...new Set([...this.wanted, ...inherited])].filter(
      name => !this.view.pages[name],
    );
    if (missing.length > 0) {
      const values = await this.storage.getMany(missing.map(storageKey));
      const parse = (value?: string | null) =>
        value ? (JSON.parse(value) as Page) : EMPTY_PAGE;
      this.show(
        withPages(
          this.view,
          Object.fromEntries(
            missing.map(name => [name, parse(values[storageKey(name)])]),
          ),
        ),
      );
    }
    return this.view;
  }

  private show(view: DiaryView): void {
    this.view = view;
    this.listeners.forEach(listener => listener());
  }
}
