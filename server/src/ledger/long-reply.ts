import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import type { Changes } from '@tracker/core/records/changes';

import { readAccount } from '../accounts/accounts';
import type { Db } from '../database/tables';
import { latestCursor } from './cursors';
import { BATCH, changesIn, readPage, rowsOf } from './records';
import type { CountWork } from './work-limit';

/** Each job that changed after that value of the change counter, once. */
async function* jobChangesSince(db: Db, accountId: string, since: number): AsyncGenerator<Changes> {
  // A job that is edited meanwhile comes round again.
  const given = new Set<string>();
  const ordered = rowsOf(db, accountId)
    .select(['collection', 'id', 'body', 'tombstone', 'sequence'])
    .orderBy('sequence');
  for (let from = since + 1; ;) {
    const { rows, firstLeftOut } = await readPage(ordered.where('sequence', '>=', from), BATCH);
    const fresh = rows.filter(({ collection, id }) => collection === 'jobs' && !given.has(id));
    for (const { id } of fresh) given.add(id);
    yield changesIn(fresh);
    if (!firstLeftOut) return;
    from = firstLeftOut.sequence;
    await otherRequestsTurn();
  }
}

/** A write's reply as pieces of JSON. Its jobs are read as the client takes them, so few are in memory. */
export async function* longReply(
  db: Db,
  accountId: string,
  { item, others, jobsSince }: { item: object | null; others: Omit<Changes, 'jobs'>; jobsSince: number },
  countWork?: CountWork,
): AsyncGenerator<string> {
  yield `{"item":${JSON.stringify(item)},"changes":{"jobs":[`;
  let comma = '';
  for await (const { jobs, deleted, tombstones } of jobChangesSince(db, accountId, jobsSince)) {
    countWork?.(jobs.length);
    others.deleted.jobs.push(...deleted.jobs);
    others.tombstones.push(...tombstones);
    if (jobs.length === 0) continue;
    yield comma + membersOf(jobs);
    comma = ',';
  }
  yield `],${membersOf(others)}},"cursor":"${latestCursor(await readAccount(db, accountId))}"}`;
}

/** The JSON of an array or an object, without its brackets. */
function membersOf(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
