import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';

import type { Db } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { MINUTE } from '../time';
import { findAccountByEmail, withAccountLocked } from './accounts';
import { replacePassword } from './credentials';
import { hashPassword, requireUncommon } from './passwords';
import { countAttempt } from './throttle';
import { newSecret } from './tokens';

const LINK_MINUTES = 30;

export async function mailResetLink(services: Services, email: string): Promise<void> {
  const { db, clock, sendMail, publicUrl } = services;
  await countAttempt(services, 'resetMail', email);
  const account = await findAccountByEmail(db, email);
  if (!account) return;
  const token = newSecret();
  const expires_at = clock().getTime() + LINK_MINUTES * MINUTE;
  await db
    .insertInto('reset_links')
    .values({ digest: digestOf(token), account_id: account.id, expires_at })
    .execute();
  const paragraphs = [
    'Open this link to choose a new password for Commission Tracker:',
    `${publicUrl()}/reset-password?token=${token}`,
    'On a phone that has the app, this link opens it:',
    `commissiontracker://reset-password?token=${token}`,
    `The links work once, for ${LINK_MINUTES} minutes.`,
    "If you didn't ask for this, ignore it. Your password stays as it is.",
  ];
  await sendMail({
    to: email,
    subject: 'Reset your Commission Tracker password',
    text: paragraphs.join('\n\n'),
  });
}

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
    await replacePassword(transaction, account, passwordHash);
  });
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
