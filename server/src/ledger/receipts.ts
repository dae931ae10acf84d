import type { Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, type Collection } from '@tracker/core/records/collections';

import type { Db, IdempotencyKeyRow } from '../database/tables';
import { BATCH } from './records';

/** Which records a command touched. It holds none of their content, so deleting a record leaves no copy. */
export interface Receipt extends Partial<Record<Collection, string[]>> {
  id: string;
  /** In place of a long list of jobs: the change counter before the command. */
  jobsSince?: number;
}

/** The receipt of a request that the rules refused. A corrected request may take over its key. */
export const REFUSED = 'refused';

export function receiptOf(id: string, changes: Changes, sequenceBefore: number): Receipt {
  const receipt: Receipt = { id };
  for (const collection of COLLECTIONS) {
    const ids = [...changes[collection].map((record) => record.id), ...changes.deleted[collection]];
    if (collection === 'jobs' && ids.length >= BATCH) receipt.jobsSince = sequenceBefore;
    else if (ids.length > 0) receipt[collection] = ids;
  }
  return receipt;
}

export function findKey(db: Db, accountId: string, key: string): Promise<IdempotencyKeyRow | undefined> {
  return db
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('key', '=', key)
    .executeTakeFirst();
}

export async function putKey(db: Db, row: IdempotencyKeyRow): Promise<void> {
  const { fingerprint, receipt, created_at } = row;
  await db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((clash) =>
      clash.columns(['account_id', 'key']).doUpdateSet({ fingerprint, receipt, created_at }),
    )
    .execute();
}
