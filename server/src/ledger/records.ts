import { changesOf, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, definitionOf, type Collection, type RecordOf } from '@tracker/core/records/collections';
import { recordKey } from '@tracker/core/records/history';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import type { Query, StoredAccount } from '@tracker/core/rules/queries';
import type { Values } from '@tracker/core/values/objects';
import type { SelectQueryBuilder } from 'kysely';

import { batchesOf } from '../batches';
import type { Db, RecordRow, Tables } from '../database/tables';

// Keeps a statement's parameters within both engines' limits.
export const BATCH = 500;
export const PAGE_BYTES = 1024 * 1024;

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

/** The first of some ordered rows: at most `limit`, and no more once they hold PAGE_BYTES. */
export async function readPage<Row>(
  query: SelectQueryBuilder<Tables, 'records', Row>,
  limit: number,
): Promise<{ rows: Row[]; firstLeftOut?: Row }> {
  const sizes = await query
    .clearSelect()
    .select(({ fn }) => fn<number | null>('octet_length', ['body']).as('bytes'))
    .limit(limit)
    .execute();
  let total = 0;
  const last = sizes.findIndex(({ bytes }) => (total += bytes ?? 0) >= PAGE_BYTES);
  const count = last === -1 ? limit : last + 1;
  const rows: Row[] = await query.limit(count + 1).execute();
  const [firstLeftOut] = rows.splice(count);
  return { rows, firstLeftOut };
}

/** Finds records by their JSON, where a quote in a user's text is escaped and so can't pass for a field. */
export function rowsHolding(
  db: Db,
  accountId: string,
  collection: Collection,
  values: Values,
): ReturnType<typeof liveRowsOf> {
  return Object.entries(values).reduce(
    (rows, [field, value]) => rows.where('body', 'like', `%"${field}":${JSON.stringify(value)}%`),
    liveRowsOf(db, accountId, collection),
  );
}

export function recordsIn<C extends Collection>(
  collection: C,
  rows: readonly { body: string }[],
): RecordOf[C][] {
  return rows.map(({ body }) => upgradeRecord(collection, JSON.parse(body) as object));
}

export function changesIn(rows: Pick<RecordRow, 'collection' | 'id' | 'body' | 'tombstone'>[]): Changes {
  const changes = changesOf();
  const lists: Record<Collection, object[]> = changes;
  for (const { collection, id, body, tombstone } of rows) {
    if (body !== null) lists[collection].push(...recordsIn(collection, [{ body }]));
    else changes.deleted[collection].push(id);
    if (tombstone !== null) changes.tombstones.push({ id: recordKey(collection, id), history: tombstone });
  }
  return changes;
}

/** The present state of those records: each one, or its deletion. */
export async function findRecords(
  db: Db,
  accountId: string,
  ids: Partial<Record<Collection, readonly string[]>>,
): Promise<Changes> {
  const rows = [];
  for (const collection of COLLECTIONS) {
    for (const batch of batchesOf(ids[collection] ?? [], BATCH)) {
      const query = rowsOf(db, accountId).where('collection', '=', collection).where('id', 'in', batch);
      rows.push(...(await query.select(['collection', 'id', 'body', 'tombstone']).execute()));
    }
  }
  return changesIn(rows);
}

export async function listRecords<C extends Collection>(
  db: Db,
  accountId: string,
  collection: C,
  { limit, after = '' }: { limit: number; after?: string },
): Promise<{ items: RecordOf[C][]; next: string | null }> {
  const query = liveRowsOf(db, accountId, collection).where('id', '>', after).orderBy('id');
  const { rows, firstLeftOut } = await readPage(query, limit);
  const items = recordsIn(collection, rows);
  return { items, next: firstLeftOut ? (items.at(-1)?.id ?? null) : null };
}

export async function allById<C extends Collection>(
  db: Db,
  accountId: string,
  collection: C,
): Promise<Map<string, RecordOf[C]>> {
  const records = recordsIn(collection, await liveRowsOf(db, accountId, collection).execute());
  return new Map(records.map((record) => [record.id, record]));
}

/** Of those that refer to a record, which may be all that the account has, it gives one batch. */
export async function queryRecords(
  db: Db,
  accountId: string,
  { collection, ids, jobTypeId, referringTo }: Query,
): ReturnType<StoredAccount['find']> {
  if (ids) {
    const found = await findRecords(db, accountId, { [collection]: ids });
    return { records: found[collection], tombstones: found.tombstones };
  }
  // Only a job that still exists has a type.
  const rows = jobTypeId
    ? rowsOf(db, accountId)
        .where('job_type_id', '=', jobTypeId)
        .select('body')
        .limit(BATCH)
        .$narrowType<{ body: string }>()
    : referringTo
      ? rowsHolding(db, accountId, collection, { [referringTo.field]: referringTo.id }).limit(
          referringTo.isOneEnough ? 1 : BATCH,
        )
      : liveRowsOf(db, accountId, collection);
  return { records: recordsIn(collection, await rows.execute()), tombstones: [] };
}

async function upsert(db: Db, rows: RecordRow[]): Promise<void> {
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((clash) =>
      clash.columns(['account_id', 'collection', 'id']).doUpdateSet((row) => ({
        sequence: row.ref('excluded.sequence'),
        body: row.ref('excluded.body'),
        tombstone: row.ref('excluded.tombstone'),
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
  const tombstones = new Map(changes.tombstones.map(({ id, history }) => [id, history]));
  const rowOf = (collection: Collection, id: string, record?: RecordOf[Collection]): RecordRow => ({
    account_id: accountId,
    collection,
    id,
    sequence: ++sequence,
    body: record ? JSON.stringify(record) : null,
    tombstone: tombstones.get(recordKey(collection, id)) ?? null,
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
