import type { Changes } from '@tracker/core/records/changes';
import { COLLECTIONS } from '@tracker/core/records/collections';
import type { Command } from '@tracker/core/rules/commands';
import type { Records } from '@tracker/core/rules/context';
import { decide } from '@tracker/core/rules/decide';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import { loadRecords, type StoredAccount } from '@tracker/core/rules/queries';
import type { Moment } from '@tracker/core/values/days';
import { fromKeys } from '@tracker/core/values/objects';

import { profileOf } from '../accounts/accounts';
import type { AccountRow, Db } from '../database/tables';
import { latestCursor, newStamp } from './cursors';
import { putRecords, queryRecords } from './records';

export interface Applied {
  changes: Changes;
  /** The feed's cursor once they are in it. */
  cursor: string;
}

/** The one place where records are written. The transaction must hold the account's lock. */
export async function applyCommand(
  transaction: Db,
  account: AccountRow,
  command: Command,
  actedAt: Moment,
): Promise<Applied> {
  const counts = JSON.parse(account.counts) as StoredAccount['counts'];
  const find: StoredAccount['find'] = (query) => queryRecords(transaction, account.id, query);
  const records = await loadRecords(command, { profile: profileOf(account), counts, find });
  const stamp = newStamp();
  const changes = decide(command, records, { actedAt, revision: account.sequence + 1, stamp });
  const { profile } = changes;
  const sequence = (await putRecords(transaction, account.id, changes, account.sequence)) + (profile ? 1 : 0);
  await transaction
    .updateTable('accounts')
    .set({
      sequence,
      stamp,
      profile: profile ? JSON.stringify(profile) : account.profile,
      profile_sequence: profile ? sequence : account.profile_sequence,
      counts: JSON.stringify(countsAfter(records, changes)),
    })
    .where('id', '=', account.id)
    .execute();
  await transaction
    .insertInto('earlier_stamps')
    .values({ account_id: account.id, sequence: account.sequence, stamp: account.stamp })
    .execute();
  return { changes, cursor: latestCursor({ stamp, sequence }) };
}

/** A job's own entries don't count toward the account's limit. */
function countsAfter(before: Records, changes: Changes): StoredAccount['counts'] {
  return fromKeys(COLLECTIONS, (collection) => {
    const added = changes[collection].filter(({ id }) => !jobIdOfEntry(id) && !before[collection].get(id));
    const removed = changes.deleted[collection].filter((id) => before[collection].get(id));
    return before[collection].size + added.length - removed.length;
  });
}
