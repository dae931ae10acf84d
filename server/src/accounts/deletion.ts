import { setTimeout as pause } from 'node:timers/promises';

import { keysOf } from '@tracker/core/values/objects';
import { sql } from 'kysely';

import { ignoreOutage } from '../database/outage';
import { deleteInBatches, LARGE_TABLES } from '../database/prune';
import { bytesInUse, emptyLog } from '../database/sqlite';
import type { AccountRow, Db } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { SECOND } from '../time';
import { forgetAttempts } from './throttle';
import { endSignIns } from './tokens';

const LOG_TRIES = 10;
// Every request waits while the file is rewritten, so a larger one is left to the next start.
const QUICK_REWRITE_BYTES = 50_000_000;

/** The deletion as users see it: nothing reaches the account any more, and its email is free. */
export async function markDeleted(transaction: Db, { id, email }: AccountRow): Promise<void> {
  await forgetAttempts(transaction, email);
  await endSignIns(transaction, 'account_deleted', (row) => row('account_id', '=', id));
  await transaction.deleteFrom('reset_links').where('account_id', '=', id).execute();
  await transaction.deleteFrom('known_addresses').where('account_id', '=', id).execute();
  await transaction
    .updateTable('accounts')
    .set({ is_deleted: 1, email: id, password_hash: '', profile: '{}', unfinished: null })
    .where('id', '=', id)
    .execute();
  await transaction
    .insertInto('deleted_accounts')
    .values({ id_digest: digestOf(id), has_traces: 0 })
    .execute();
}

/** Removes the rows of every account that is marked as deleted. It can be cut short and run again. */
export async function eraseDeletedAccounts({ db, settings, background }: Services): Promise<void> {
  const accounts = await db.selectFrom('accounts').select('id').where('is_deleted', '=', 1).execute();
  for (const { id } of accounts) {
    for (const table of keysOf(LARGE_TABLES)) {
      await deleteInBatches(db, table, sql`account_id = ${id}`, background.stopping);
    }
    await db
      .updateTable('deleted_accounts')
      .set({ has_traces: 1 })
      .where('id_digest', '=', digestOf(id))
      .execute();
    // The foreign keys take the rest of the account's rows with it.
    await db.deleteFrom('accounts').where('id', '=', id).execute();
  }
  if (settings.databaseUrl) return;
  if ((await bytesInUse(db)) <= QUICK_REWRITE_BYTES) await removeTraces(db).catch(ignoreOutage);
  // The log still holds the pages as they were. If a reader outlasts these tries, the hourly upkeep does it.
  for (let tries = 1; !(await emptyLog(db)) && tries < LOG_TRIES; tries++) {
    await pause(SECOND, undefined, { signal: background.stopping });
  }
}

/** SQLite zeroes a deleted row, but not the odd copy left behind when it once moved the row within a page. */
export async function removeTraces(db: Db): Promise<void> {
  const traced = await db
    .selectFrom('deleted_accounts')
    .select('id_digest')
    .where('has_traces', '=', 1)
    .execute();
  if (traced.length === 0) return;
  await sql`vacuum`.execute(db);
  const digests = traced.map(({ id_digest }) => id_digest);
  await db.updateTable('deleted_accounts').set({ has_traces: 0 }).where('id_digest', 'in', digests).execute();
}
