import { randomUUID } from 'node:crypto';

import { newProfile, type Profile } from '@tracker/core/records/profile';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import { conflict, Refusal, type SignOutReason } from '@tracker/core/values/refusal';
import AsyncLock from 'async-lock';

import type { AccountRow, Db } from '../database/tables';
import { newStamp } from '../ledger/cursors';
import { SECOND } from '../time';

// An account's writes queue here, so that while it is locked they hold one connection and not the whole pool.
const turns = new AsyncLock({ timeout: 15 * SECOND });

export function signedOut(reason?: SignOutReason): Refusal {
  return new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue', reason });
}

export function emailTaken(): Refusal {
  return conflict('email_taken', 'An account with this email already exists', 'email');
}

export function profileOf(account: AccountRow): Profile {
  return upgradeRecord('profile', JSON.parse(account.profile) as object);
}

export async function insertAccount(
  db: Db,
  { name, email, passwordHash }: { name: string; email: string; passwordHash: string },
  now: Date,
): Promise<AccountRow> {
  const profile = newProfile({ uid: randomUUID(), name, email, createdAt: now.toISOString() });
  const account = await db
    .insertInto('accounts')
    .values({
      id: profile.uid,
      email,
      password_hash: passwordHash,
      password_changed_at: 0,
      profile: JSON.stringify(profile),
      profile_sequence: 1,
      sequence: 1,
      stamp: newStamp(),
      counts: '{}',
      is_deleted: 0,
    })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) throw emailTaken();
  return account;
}

export function findAccountByEmail(db: Db, email: string): Promise<AccountRow | undefined> {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export function readAccount(db: Db, id: string): Promise<AccountRow> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .where('is_deleted', '=', 0)
    .executeTakeFirstOrThrow(() => signedOut());
}

/** Runs `work` in a transaction that holds the account's row lock, so its writes happen one at a time. */
export function withAccountLocked<T>(
  db: Db,
  id: string,
  work: (transaction: Db, account: AccountRow) => Promise<T>,
): Promise<T> {
  return turns.acquire(id, () =>
    db.transaction().execute(async (transaction) => work(transaction, await lockAccount(transaction, id))),
  );
}

/** An update that changes nothing locks the row on both engines; SQLite has no FOR UPDATE. */
function lockAccount(transaction: Db, id: string): Promise<AccountRow> {
  return transaction
    .updateTable('accounts')
    .set({ is_deleted: 0 })
    .where('id', '=', id)
    .where('is_deleted', '=', 0)
    .returningAll()
    .executeTakeFirstOrThrow(() => signedOut());
}
