import { randomBytes } from 'node:crypto';

import type { SignOutReason } from '@tracker/core/values/refusal';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import { ignoreOutage } from '../database/outage';
import type { Db, Tables, TokenRow } from '../database/tables';
import { digestOf } from '../digest';
import { DAY, HOUR } from '../time';
import { signedOut } from './accounts';

const IDLE_LIFE = 90 * DAY;
const REASON_LIFE = 2 * 365 * DAY;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export async function issueToken(db: Db, accountId: string, now: number): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({
      digest: digestOf(token),
      account_id: accountId,
      signed_in_at: now,
      expires_at: now + IDLE_LIFE,
    })
    .execute();
  return token;
}

export async function checkToken(db: Db, token: string, now: number): Promise<TokenRow> {
  const digest = digestOf(token);
  const found = await db.selectFrom('tokens').selectAll().where('digest', '=', digest).executeTakeFirst();
  if (!found) {
    const ended = await db
      .selectFrom('ended_tokens')
      .select('reason')
      .where('digest', '=', digest)
      .executeTakeFirst();
    throw signedOut(ended?.reason);
  }
  if (found.expires_at <= now) throw signedOut();
  // Renewed at most hourly, so that reading doesn't cost a write.
  if (found.expires_at < now + IDLE_LIFE - HOUR) {
    await db
      .updateTable('tokens')
      .set({ expires_at: now + IDLE_LIFE })
      .where('digest', '=', digest)
      .execute()
      .catch(ignoreOutage);
  }
  return found;
}

/** Each one's device is told why. A token that is merely unknown makes a device keep its copy. */
export async function endSignIns(
  transaction: Db,
  reason: SignOutReason,
  which: (row: ExpressionBuilder<Tables, 'tokens'>) => Expression<SqlBool>,
): Promise<void> {
  const ended = await transaction
    .deleteFrom('tokens')
    .where(which)
    .returning(['digest', 'expires_at'])
    .execute();
  for (const { digest, expires_at } of ended) {
    await transaction
      .insertInto('ended_tokens')
      .values({ digest, reason, expires_at: expires_at + REASON_LIFE })
      .execute();
  }
}

export function revokeToken(db: Db, { digest }: Pick<TokenRow, 'digest'>): Promise<void> {
  return db
    .transaction()
    .execute((transaction) => endSignIns(transaction, 'ended', (row) => row('digest', '=', digest)));
}
