import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';

import type { Db } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { readAccount, withAccountLocked } from './accounts';
import { replacePassword } from './credentials';
import { hashPassword, requireUncommon } from './passwords';

export async function resetPassword(
  { db, clock, hashCost }: Services,
  { token, password }: AuthBody<'reset-password'>,
): Promise<void> {
  const accountId = await ownerOfLink(db, token, clock());
  requireUncommon(password, 'password');
  const passwordHash = await hashPassword(password, hashCost);
  await withAccountLocked(db, accountId, async (transaction, account) => {
    // Again under the lock, so that of two requests with one link only the first gets through.
    await ownerOfLink(transaction, token, clock());
    await replacePassword(transaction, account, passwordHash, clock());
  });
}

export async function checkResetLink({ db, clock }: Services, token: string): Promise<{ email: string }> {
  const { email } = await readAccount(db, await ownerOfLink(db, token, clock()));
  return { email };
}

async function ownerOfLink(db: Db, token: string, now: Date): Promise<string> {
  const link = await db
    .selectFrom('reset_links')
    .select('account_id')
    .where('digest', '=', digestOf(token))
    .where('expires_at', '>', now.getTime())
    .executeTakeFirst();
  if (link) return link.account_id;
  const message = 'This link has expired or was already used. Ask for a new one';
  throw new Refusal(400, { code: ERROR_CODES.resetLinkInvalid, message });
}
