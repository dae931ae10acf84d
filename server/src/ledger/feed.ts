import { ERROR_CODES, type ChangesPage } from '@tracker/core/api/protocol';
import { changesOf, type Changes } from '@tracker/core/records/changes';
import type { Collection } from '@tracker/core/records/collections';
import { Refusal } from '@tracker/core/values/refusal';

import { profileOf, readAccount } from '../accounts/accounts';
import type { AccountRow, Db, RecordRow } from '../database/tables';
import { recordsIn, rowsOf } from './records';

/** The account's epoch, then a value of its change counter. */
export const CURSOR = /^([\w-]{1,40})\.(\d{1,15})$/;

export interface FeedQuery {
  since?: string;
  limit: number;
  entries: 'all' | 'manual';
}

/** A page from one snapshot of the database. */
export function readChanges(
  db: Db,
  accountId: string,
  { since, limit, entries }: FeedQuery,
): Promise<ChangesPage> {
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
    return {
      ...changesIn(rows),
      profile: account.profile_sequence > from ? profileOf(account) : undefined,
      next: `${account.epoch}.${reached}`,
      more: firstLeftOut !== undefined,
      progress: reached / account.sequence,
    };
  });
}

function changesIn(rows: Pick<RecordRow, 'collection' | 'id' | 'body'>[]): Changes {
  const changes = changesOf();
  const lists: Record<Collection, object[]> = changes;
  for (const { collection, id, body } of rows) {
    if (body === null) changes.deleted[collection].push(id);
    else lists[collection].push(...recordsIn(collection, [{ body }]));
  }
  return changes;
}

function sequenceIn(cursor: string, account: AccountRow): number {
  const [, epoch, sequence] = CURSOR.exec(cursor) ?? [];
  if (epoch === account.epoch && Number(sequence) <= account.sequence) return Number(sequence);
  const message = "The server's data was restored from a backup. Load it again from the start";
  throw new Refusal(410, { code: ERROR_CODES.cursorExpired, message });
}
