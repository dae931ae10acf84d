/**
 * A cursor is a value of the account's change counter, with the random stamp of the write that reached it.
 * A database that was turned back, by any means, counts through the same values with other stamps.
 */
import { randomBytes } from 'node:crypto';

import { cursorExpired } from '@tracker/core/api/protocol';

import type { AccountRow, Db } from '../database/tables';

export const CURSOR = /^[\w-]{1,40}\.\d{1,15}$/;

export function newStamp(): string {
  return randomBytes(8).toString('hex');
}

export function latestCursor({ stamp, sequence }: Pick<AccountRow, 'stamp' | 'sequence'>): string {
  return `${stamp}.${sequence}`;
}

export async function cursorAt(db: Db, account: AccountRow, sequence: number): Promise<string> {
  if (sequence >= account.sequence) return latestCursor(account);
  const earlier = await db
    .selectFrom('earlier_stamps')
    .select('stamp')
    .where('account_id', '=', account.id)
    .where('sequence', '>=', sequence)
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  return latestCursor({ stamp: (earlier ?? account).stamp, sequence });
}

/** Throws unless the cursor is a point in the account's history as the database has it now. */
export async function sequenceAt(db: Db, account: AccountRow, cursor: string): Promise<number> {
  const sequence = Number(cursor.split('.')[1]);
  if (cursor !== (await cursorAt(db, account, sequence))) throw cursorExpired();
  return sequence;
}
