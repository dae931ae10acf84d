import { randomBytes } from 'node:crypto';

import type { Db, TokenRow } from '../database/tables';
import { digestOf } from '../digest';
import { DAY, HOUR } from '../time';
import { signedOut } from './accounts';

const IDLE_LIFE = 90 * DAY;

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
  if (!found || found.expires_at <= now) throw signedOut();
  // Renewed at most hourly, so that reading doesn't cost a write.
  if (found.expires_at < now + IDLE_LIFE - HOUR) {
    await db
      .updateTable('tokens')
      .set({ expires_at: now + IDLE_LIFE })
      .where('digest', '=', digest)
      .execute();
  }
  return found;
}

export async function revokeToken(db: Db, { digest }: TokenRow): Promise<void> {
  await db.deleteFrom('tokens').where('digest', '=', digest).execute();
}
