import type { AccountRow, Db } from '../database/tables';
import { digestOf } from '../digest';

/** Each has its own allowance of guesses, so their number bounds what a forged address can gain. */
export const MOST_KNOWN_ADDRESSES = 5;

function digestFor(email: string, address: string): string {
  return digestOf(`${email} ${address}`);
}

export async function isKnownAddress(db: Db, email: string, address: string): Promise<boolean> {
  const known = await db
    .selectFrom('known_addresses')
    .select('digest')
    .where('digest', '=', digestFor(email, address))
    .executeTakeFirst();
  return known !== undefined;
}

export async function rememberAddress(
  transaction: Db,
  { id, email }: AccountRow,
  address: string,
  now: number,
): Promise<void> {
  const digest = digestFor(email, address);
  const latestOthers = transaction
    .selectFrom('known_addresses')
    .select('digest')
    .where('account_id', '=', id)
    .where('digest', '!=', digest)
    .orderBy('signed_in_at', 'desc')
    .limit(MOST_KNOWN_ADDRESSES - 1);
  await transaction
    .deleteFrom('known_addresses')
    .where('account_id', '=', id)
    .where('digest', 'not in', latestOthers)
    .execute();
  await transaction
    .insertInto('known_addresses')
    .values({ digest, account_id: id, signed_in_at: now })
    .execute();
}
