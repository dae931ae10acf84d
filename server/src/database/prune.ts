import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { sql, type Expression } from 'kysely';

import { DAY } from '../time';
import type { Db } from './tables';

const IDEMPOTENCY_KEY_LIFE = 180 * DAY;
const BATCH = 1_000;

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
