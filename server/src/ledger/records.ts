import type { Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, definitionOf, type Collection, type RecordOf } from '@tracker/core/records/collections';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import type { Query } from '@tracker/core/rules/queries';
import type { SelectQueryBuilder } from 'kysely';

import { batchesOf } from '../batches';
import type { Db, RecordRow, Tables } from '../database/tables';

// Keeps a statement's parameters within both engines' limits.
const BATCH = 500;

/** Where every read of records starts, so that none reaches beyond the account. */
export function rowsOf(db: Db, accountId: string): SelectQueryBuilder<Tables, 'records', object> {
  return db.selectFrom('records').where('account_id', '=', accountId);
}

export function liveRowsOf(
  db: Db,
  accountId: string,
  collection: Collection,
): SelectQueryBuilder<Tables, 'records', { body: string }> {
  return rowsOf(db, accountId)
    .where('collection', '=', collection)
    .where('body', 'is not', null)
    .select('body')
    .$narrowType<{ body: string }>();
}

export function recordsIn<C extends Collection>(
  collection: C,
  rows: readonly { body: string }[],
): RecordOf[C][] {
  return rows.map(({ body }) => upgradeRecord(collection, JSON.parse(body) as object));
}

/** Those of the ids that exist, in the order given. */
export async function findRecords<C extends Collection>(
  db: Db,
  accountId: string,
  collection: C,
  ids: readonly string[],
): Promise<RecordOf[C][]> {
  const found = new Map<string, RecordOf[C]>();
  for (const batch of batchesOf(ids, BATCH)) {
    const rows = await liveRowsOf(db, accountId, collection).where('id', 'in', batch).execute();
    for (const record of recordsIn(collection, rows)) found.set(record.id, record);
  }
  return ids.flatMap((id) => found.get(id) ?? []);
}

export async function listRecords<C extends Collection>(
  db: Db,
  accountId: string,
  collection: C,
  { limit, after = '' }: { limit: number; after?: string },
): Promise<{ items: RecordOf[C][]; next: string | null }> {
  const rows = await liveRowsOf(db, accountId, collection)
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const items = recordsIn(collection, rows.slice(0, limit));
  return { items, next: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export async function allJobTypes(db: Db, accountId: string): Promise<RecordOf['jobTypes'][]> {
  return recordsIn('jobTypes', await liveRowsOf(db, accountId, 'jobTypes').execute());
}

export async function queryRecords(
  db: Db,
  accountId: string,
  { collection, ids, jobTypeId }: Query,
): Promise<RecordOf[Collection][]> {
  if (ids) return findRecords(db, accountId, collection, ids);
  // Only a job that still exists has a type.
  const rows = jobTypeId
    ? rowsOf(db, accountId)
        .where('job_type_id', '=', jobTypeId)
        .select('body')
        .$narrowType<{ body: string }>()
    : liveRowsOf(db, accountId, collection);
  return recordsIn(collection, await rows.execute());
}

async function upsert(db: Db, rows: RecordRow[]): Promise<void> {
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((clash) =>
      clash.columns(['account_id', 'collection', 'id']).doUpdateSet((row) => ({
        sequence: row.ref('excluded.sequence'),
        body: row.ref('excluded.body'),
        day: row.ref('excluded.day'),
        job_type_id: row.ref('excluded.job_type_id'),
      })),
    )
    .execute();
}

/** Numbers the changed records from `lastSequence + 1`, and gives the last number used. */
export async function putRecords(
  db: Db,
  accountId: string,
  changes: Changes,
  lastSequence: number,
): Promise<number> {
  let sequence = lastSequence;
  const rowOf = (collection: Collection, id: string, record?: RecordOf[Collection]): RecordRow => ({
    account_id: accountId,
    collection,
    id,
    sequence: ++sequence,
    body: record ? JSON.stringify(record) : null,
    day: (record && definitionOf(collection).dateOf?.(record)) ?? null,
    job_type_id: record && 'jobTypeId' in record ? record.jobTypeId : null,
    is_derived: jobIdOfEntry(id) ? 1 : 0,
  });
  const rows = [
    ...COLLECTIONS.flatMap((collection) =>
      changes[collection].map((record) => rowOf(collection, record.id, record)),
    ),
    ...COLLECTIONS.flatMap((collection) => changes.deleted[collection].map((id) => rowOf(collection, id))),
  ];
  for (const batch of batchesOf(rows, BATCH)) await upsert(db, batch);
  return sequence;
}
