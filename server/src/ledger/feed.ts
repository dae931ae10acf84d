import type { ChangesPage } from '@tracker/core/api/protocol';

import { profileOf, readAccount } from '../accounts/accounts';
import type { Db } from '../database/tables';
import { cursorAt, sequenceAt } from './cursors';
import { changesIn, readPage, rowsOf } from './records';

export interface FeedQuery {
  since?: string;
  /** A cursor that must be known too. */
  lastSeen?: string;
  limit: number;
  entries: 'all' | 'manual';
}

/** A page from one snapshot of the database. */
export function readChanges(
  db: Db,
  accountId: string,
  { since, lastSeen, limit, entries }: FeedQuery,
): Promise<ChangesPage> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (transaction) => {
    const account = await readAccount(transaction, accountId);
    const from = since === undefined ? 0 : await sequenceAt(transaction, account, since);
    if (lastSeen) await sequenceAt(transaction, account, lastSeen);
    const changed = rowsOf(transaction, accountId)
      .select(['collection', 'id', 'body', 'tombstone', 'sequence'])
      .where('sequence', '>', from)
      .$if(entries === 'manual', (query) => query.where('is_derived', '=', 0))
      .orderBy('sequence');
    const { rows, firstLeftOut } = await readPage(changed, limit);
    const reached = firstLeftOut ? firstLeftOut.sequence - 1 : account.sequence;
    return {
      ...changesIn(rows),
      profile: account.profile_sequence > from ? profileOf(account) : undefined,
      next: await cursorAt(transaction, account, reached),
      more: firstLeftOut !== undefined || account.unfinished !== null,
      progress: reached / account.sequence,
    };
  });
}
