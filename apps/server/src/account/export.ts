import {setTimeout as sleep} from 'node:timers/promises';
import {KINDS, type User} from '@wellness/core';
import pLimit from 'p-limit';
import type {Query} from '../db/database';
import {listPushTokens} from './pushTokens';

// The embedded database holds up every other request while it reads a page.
const PAGE = 100;
const DAY = `coalesce(body #>> '{record,date}', '') COLLATE "C"`;

// One row for the page, with the records as text that is never parsed here.
const READ_PAGE = `
  SELECT string_agg(record, ',' ORDER BY day, seq) AS records,
    max(day) AS day, (array_agg(seq ORDER BY day DESC, seq DESC))[1] AS seq
  FROM (
    SELECT body ->> 'record' AS record, ${DAY} AS day, seq FROM records
    WHERE user_id = $1 AND kind = $2 AND NOT body ? 'deleted' AND (${DAY}, seq) > ($3, $4)
    ORDER BY day, seq LIMIT ${PAGE}
  ) AS page`;

interface Page {
  records: string | null;
  day: string;
  seq: number;
}

const inTurn = pLimit(1);

/** However many exports run, they read one page at a time, and leave a gap for other requests. */
const readPage = (query: Query, values: unknown[]) =>
  inTurn(async () => {
    const [page] = await query<Page>(READ_PAGE, values);
    await sleep(1);
    return page!;
  });

async function* recordsOf(query: Query, userId: string, kind: string) {
  let page = await readPage(query, [userId, kind, '', 0]);
  for (let comma = ''; page.records; comma = ',') {
    yield comma + page.records;
    page = await readPage(query, [userId, kind, page.day, page.seq]);
  }
}

/** The JSON of `{exportedAt, user, pushTokens, records}`, in pieces. A slow reader holds no connection. */
export async function* exportAccount(query: Query, user: User) {
  const pushTokens = await listPushTokens(query, user.id);
  const head = JSON.stringify({exportedAt: new Date(), user, pushTokens});
  yield `${head.slice(0, -1)},"records":{`;
  for (const [index, kind] of Object.keys(KINDS).entries()) {
    yield `${index > 0 ? ',' : ''}"${kind}":[`;
    yield* recordsOf(query, user.id, kind);
    yield ']';
  }
  yield '}}';
}
