import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { changesOf, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS } from '@tracker/core/records/collections';
import type { Command } from '@tracker/core/rules/commands';
import type { Records } from '@tracker/core/rules/context';
import { decide } from '@tracker/core/rules/decide';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import { loadRecords, type StoredAccount } from '@tracker/core/rules/queries';
import type { Moment } from '@tracker/core/values/days';
import { fromKeys, pick } from '@tracker/core/values/objects';
import AsyncLock from 'async-lock';

import { profileOf, readAccount, withAccountLocked } from '../accounts/accounts';
import type { AccountRow, Db } from '../database/tables';
import { latestCursor, newStamp } from './cursors';
import { BATCH, putRecords, queryRecords } from './records';
import type { CountWork } from './work-limit';

// One of an account's waiting requests runs the batches. If all did, others would wait for a batch of each.
const finishers = new AsyncLock();

export interface Applied {
  changes: Changes;
  /** The feed's cursor once they are in it. */
  cursor: string;
}

interface Unfinished {
  command: Command;
  actedAt: Moment;
}

/**
 * The one place where records are written. The transaction must hold the account's lock.
 * Of a command that deletes what more than a batch of records refer to, it moves one batch and leaves
 * the rest, with the deletion itself, to `finishCommand`.
 */
export async function applyCommand(
  transaction: Db,
  account: AccountRow,
  command: Command,
  actedAt: Moment,
  countWork?: CountWork,
): Promise<Applied> {
  const counts = JSON.parse(account.counts) as StoredAccount['counts'];
  let isUnfinished = false;
  const find: StoredAccount['find'] = async (query) => {
    const found = await queryRecords(transaction, account.id, query);
    if (query.collection === 'jobs') countWork?.(found.records.length);
    if ((query.jobTypeId ?? query.referringTo) && found.records.length === BATCH) isUnfinished = true;
    return found;
  };
  const records = await loadRecords(command, { profile: profileOf(account), counts, find });
  const stamp = newStamp();
  const changes = decide(command, records, { actedAt, revision: account.sequence + 1, stamp });
  const stored = isUnfinished ? changesOf(pick(changes, COLLECTIONS)) : changes;
  const cursor = await storeChanges(transaction, account, stored, {
    stamp,
    counts: JSON.stringify(countsAfter(records, stored)),
    unfinished: isUnfinished ? JSON.stringify({ command, actedAt } satisfies Unfinished) : null,
  });
  return { changes, cursor };
}

/** Puts the changes in the feed, and gives the cursor after them. */
export async function storeChanges(
  transaction: Db,
  account: AccountRow,
  stored: Changes,
  columns: Pick<AccountRow, 'stamp'> & Partial<AccountRow>,
): Promise<string> {
  const { profile } = stored;
  const sequence = (await putRecords(transaction, account.id, stored, account.sequence)) + (profile ? 1 : 0);
  await transaction
    .updateTable('accounts')
    .set({
      ...columns,
      sequence,
      profile: profile ? JSON.stringify(profile) : account.profile,
      profile_sequence: profile ? sequence : account.profile_sequence,
    })
    .where('id', '=', account.id)
    .execute();
  await transaction
    .insertInto('earlier_stamps')
    .values({ account_id: account.id, sequence: account.sequence, stamp: account.stamp })
    .execute();
  return latestCursor({ stamp: columns.stamp, sequence });
}

/**
 * Runs what is left of the account's last command, a transaction a batch so that other accounts go on.
 * Every request of the account does this first, after a crash too, which makes the command all or nothing.
 */
export async function finishCommand(db: Db, accountId: string, countWork?: CountWork): Promise<void> {
  const isUnfinished = async (): Promise<boolean> => (await readAccount(db, accountId)).unfinished !== null;
  if (!(await isUnfinished())) return;
  await finishers.acquire(accountId, async () => {
    while (await isUnfinished()) {
      await otherRequestsTurn();
      await withAccountLocked(db, accountId, async (transaction, account) => {
        if (!account.unfinished) return;
        const { command, actedAt } = JSON.parse(account.unfinished) as Unfinished;
        await applyCommand(transaction, account, command, actedAt, countWork);
      });
    }
  });
}

/** A job's own entries don't count toward the account's limit. */
function countsAfter(before: Records, changes: Changes): StoredAccount['counts'] {
  return fromKeys(COLLECTIONS, (collection) => {
    const added = changes[collection].filter(({ id }) => !jobIdOfEntry(id) && !before[collection].get(id));
    const removed = changes.deleted[collection].filter((id) => before[collection].get(id));
    return before[collection].size + added.length - removed.length;
  });
}
