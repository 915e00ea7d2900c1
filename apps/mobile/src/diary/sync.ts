import {
  changeKey,
  isFinalDeletion,
  PASSING_REJECTIONS,
  sum,
  type Change,
  type SyncReply,
  type SyncRequest,
} from '@wellness/core';
import type {DiaryStore} from './DiaryStore';
import type {Edit} from './Edit';
import {everyPage, pageOf, type Entry, type Head} from './layout';

// Well inside the server's limits on count and bytes.
const BATCH = {changes: 250, characters: 300_000};

export const unsentCount = (head: Head) =>
  sum(Object.values(head.unsentByPage));

/** The oldest writes after the ticket `tried`. */
async function nextBatch(diary: DiaryStore, tried: number): Promise<Entry[]> {
  let characters = 0;
  return (await diary.readUnsent())
    .filter(({ticket = 0}) => ticket > tried)
    .sort((a, b) => a.ticket! - b.ticket!)
    .slice(0, BATCH.changes)
    .filter(
      ({change}) =>
        (characters += JSON.stringify(change).length) < BATCH.characters,
    );
}

function setAside({head}: Edit, change: Change, code: string) {
  head.setAside = [...head.setAside, {change, code}];
}

function acknowledge(edit: Edit, sent: Entry[], reply: SyncReply) {
  const gone = new Set(reply.changes.filter(isFinalDeletion).map(changeKey));
  sent.forEach(({change: {edits, ...change}, ticket}, index) => {
    const code = reply.rejected.find(one => one.index === index)?.code;
    edit.head.accountFull ||= code === 'account_full';
    const entry = edit.find(change);
    const editedSince = entry?.ticket !== ticket;
    if (editedSince || (code && PASSING_REJECTIONS.includes(code))) return;
    if (code) {
      edit.drop(pageOf(change), changeKey(change));
      setAside(edit, change, code);
      // Pulling again brings back whatever version the server does hold.
      edit.head.cursor = null;
      return;
    }
    if (
      edits &&
      !change.deleted &&
      !entry?.removedAt &&
      gone.has(changeKey(change))
    )
      setAside(edit, change, 'deleted_elsewhere');
    edit.putSynced(change);
  });
}

function settle(edit: Edit, sent: Entry[], reply: SyncReply) {
  edit.head.cursor = reply.cursor;
  edit.head.caughtUp ||= !reply.more;
  acknowledge(edit, sent, reply);
  for (const change of reply.changes) {
    // The server merges a pending write when it arrives, and answers with the result.
    if (!edit.find(change)?.ticket) edit.putSynced(change);
  }
}

/** For a server that has lost what it once acknowledged. */
export function queueEverything(diary: DiaryStore): Promise<void> {
  const names = everyPage(diary.view.head);
  return diary.edit(names, edit => {
    edit.head.cursor = null;
    for (const {change} of edit.entriesIn(names)) edit.enqueue(change);
  });
}

/** Sends the queue once, in order, and pulls until nothing is left. Run one at a time. */
export async function syncDiary(
  diary: DiaryStore,
  exchange: (request: SyncRequest) => Promise<SyncReply>,
  now = () => new Date(),
): Promise<void> {
  const {generation} = diary;
  const wiped = () => diary.generation !== generation;
  let tried = 0;
  let pulling = true;
  for (;;) {
    const sent = await nextBatch(diary, tried);
    if (wiped() || (!pulling && sent.length === 0)) return;
    const changes = sent.map(entry => entry.change);
    const {cursor} = diary.view.head;
    const reply = await exchange({
      cursor,
      sentAt: now().toISOString(),
      changes,
    });
    if (wiped()) return;
    const touched = new Set([...changes, ...reply.changes].map(pageOf));
    await (reply.restarted
      ? queueEverything(diary)
      : diary.edit([...touched], edit => {
          edit.head.accountFull &&= tried > 0;
          settle(edit, sent, reply);
        }));
    tried = sent.at(-1)?.ticket ?? tried;
    pulling = reply.more || diary.view.head.cursor === null;
  }
}
