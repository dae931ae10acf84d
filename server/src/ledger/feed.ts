import { ERROR_CODES, type ChangesPage } from '@tracker/core/api';
import { changesOf } from '@tracker/core/changes';
import { COLLECTIONS, type Collection } from '@tracker/core/records';
import { Refusal } from '@tracker/core/refusal';

import { profileOf, readAccount } from '../accounts/accounts';
import type { AccountRow, Db, RecordRow } from '../database/tables';
import { rowsOf } from './records';

/** The account's epoch, then a value of its change counter. */
export const CURSOR = /^([\w-]{1,40})\.(\d{1,15})$/;

export interface FeedQuery {
  since?: string;
  limit: number;
  entries: 'all' | 'manual';
}

/** A ChangesPage as JSON, from one snapshot. */
export function readChanges(
  db: Db,
  accountId: string,
  { since, limit, entries }: FeedQuery,
): Promise<string> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (transaction) => {
    const account = await readAccount(transaction, accountId);
    const from = since === undefined ? 0 : sequenceIn(since, account);
    const rows = await rowsOf(transaction, accountId)
      .select(['collection', 'id', 'body', 'sequence'])
      .where('sequence', '>', from)
      .$if(entries === 'manual', (query) => query.where('is_derived', '=', 0))
      .orderBy('sequence')
      .limit(limit + 1)
      .execute();
    const [firstLeftOut] = rows.splice(limit);
    const reached = firstLeftOut ? firstLeftOut.sequence - 1 : account.sequence;
    return pageAsJson(rows, {
      profile: account.profile_sequence > from ? profileOf(account) : undefined,
      next: `${account.epoch}.${reached}`,
      more: firstLeftOut !== undefined,
      progress: reached / account.sequence,
    });
  });
}

/** The records go out as they are stored. A first sync would otherwise be parsed only to be printed. */
function pageAsJson(
  rows: Pick<RecordRow, 'collection' | 'id' | 'body'>[],
  rest: Omit<ChangesPage, Collection | 'deleted'>,
): string {
  const { deleted, ...none } = changesOf();
  const bodies: Record<Collection, unknown[]> = none;
  for (const { collection, id, body } of rows)
    (body === null ? deleted : bodies)[collection].push(body ?? id);
  const lists = COLLECTIONS.map((collection) => `"${collection}":[${bodies[collection].join()}]`);
  return `{${lists.join()},${JSON.stringify({ deleted, ...rest }).slice(1)}`;
}

function sequenceIn(cursor: string, account: AccountRow): number {
  const [, epoch, sequence] = CURSOR.exec(cursor) ?? [];
  if (epoch === account.epoch && Number(sequence) <= account.sequence) return Number(sequence);
  const message = "The server's data was restored from a backup. Load it again from the start";
  throw new Refusal(410, { code: ERROR_CODES.cursorExpired, message });
}
