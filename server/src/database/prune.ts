import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { sql, type Expression } from 'kysely';

import { DAY } from '../time';
import type { Db } from './tables';

const IDEMPOTENCY_KEY_LIFE = 180 * DAY;
const BATCH = 1_000;

/** A cursor stays valid for at least this many later writes: years of work, or more than a large import. */
export const STAMPS_KEPT = 25_000;

/** The tables that grow with an account's work, each with the column that tells its rows apart. */
export const LARGE_TABLES = { records: 'sequence', earlier_stamps: 'sequence', idempotency_keys: 'key' };

/** Other requests go on between the batches. */
export async function deleteInBatches(
  db: Db,
  table: keyof typeof LARGE_TABLES,
  condition: Expression<boolean>,
  signal?: AbortSignal,
): Promise<void> {
  const key = sql`account_id, ${sql.ref(LARGE_TABLES[table])}`;
  const batch = sql`delete from ${sql.table(table)} where (${key}) in (
    select ${key} from ${sql.table(table)} where ${condition} limit ${BATCH})`;
  while ((await batch.execute(db)).numAffectedRows) await otherRequestsTurn(undefined, { signal });
}

export async function pruneExpired(db: Db, now: number, signal?: AbortSignal): Promise<void> {
  for (const table of ['tokens', 'ended_tokens', 'reset_links', 'throttles'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await deleteInBatches(db, 'idempotency_keys', sql`created_at <= ${now - IDEMPOTENCY_KEY_LIFE}`, signal);
}

/**
 * Waits until an account has twice the stamps that it keeps. A first sync's cursors rest on the oldest one,
 * so pruning a few every hour could keep a slow one from ever ending.
 */
export async function pruneStamps(db: Db, kept: number, signal?: AbortSignal): Promise<void> {
  const busy = await db
    .selectFrom('accounts')
    .select('id')
    .where('sequence', '>', 2 * kept)
    .execute();
  for (const { id } of busy) {
    const stamps = db.selectFrom('earlier_stamps').select('sequence').where('account_id', '=', id);
    const before = (newer: number): Promise<{ sequence: number } | undefined> =>
      stamps.orderBy('sequence', 'desc').limit(1).offset(newer).executeTakeFirst();
    const last = (await before(2 * kept)) && (await before(kept));
    if (last)
      await deleteInBatches(
        db,
        'earlier_stamps',
        sql`account_id = ${id} and sequence <= ${last.sequence}`,
        signal,
      );
    await otherRequestsTurn(undefined, { signal });
  }
}
