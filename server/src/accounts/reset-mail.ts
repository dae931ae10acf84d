/** A link's row is also its place in the mail queue, so any process can retry it, after a restart too. */
import { counted } from '@tracker/core/values/text';

import type { ResetLinkRow } from '../database/tables';
import { digestOf } from '../digest';
import type { Mail } from '../mail';
import type { Services } from '../services';
import { MINUTE } from '../time';
import { findAccountByEmail, readAccount } from './accounts';
import { countAttempt } from './throttle';
import { newSecret } from './tokens';

const LINK_LIFE = 30 * MINUTE;
const LONGEST_PAUSE = MINUTE;
// After this long, the process that was sending a mail is taken to have died.
const LONGEST_ATTEMPT = 2 * MINUTE;

export async function mailResetLink(services: Services, email: string): Promise<void> {
  const { db, clock } = services;
  const account = await findAccountByEmail(db, email);
  if (!account) return;
  const now = clock().getTime();
  const expires_at = now + LINK_LIFE;
  const failed = await db
    .selectFrom('reset_links')
    .selectAll()
    .where('account_id', '=', account.id)
    .where('has_failed', '=', 1)
    .executeTakeFirst();
  // It takes the place of the mail that never went, so failures don't use up the limit.
  if (failed) return send(services, { ...failed, expires_at });

  await countAttempt(services, 'resetMail', email);
  const link: ResetLinkRow = {
    digest: digestOf(newSecret()),
    account_id: account.id,
    expires_at,
    retry_at: now + LONGEST_ATTEMPT,
    has_failed: 0,
  };
  await db.insertInto('reset_links').values(link).execute();
  await send(services, link);
}

export async function retryResetMails(services: Services): Promise<void> {
  const { db, clock, background } = services;
  const now = clock().getTime();
  const due = await db
    .selectFrom('reset_links')
    .selectAll()
    .where('retry_at', '<=', now)
    .where('expires_at', '>', now)
    .execute();
  for (const link of due) void background.start('send a reset mail', () => send(services, link));
}

/** Only a token's digest is stored, so each attempt makes a new token. Whoever swaps it in sends the mail. */
async function send({ db, clock, sendMail, publicUrl }: Services, link: ResetLinkRow): Promise<void> {
  const update = (digest: string, values: Partial<ResetLinkRow>): Promise<{ numUpdatedRows: bigint }> =>
    db.updateTable('reset_links').set(values).where('digest', '=', digest).executeTakeFirstOrThrow();
  const { email } = await readAccount(db, link.account_id);
  const token = newSecret();
  const digest = digestOf(token);
  const now = clock().getTime();
  const lifeLeft = link.expires_at - now;
  const claim = await update(link.digest, {
    ...link,
    digest,
    retry_at: now + LONGEST_ATTEMPT,
    has_failed: 0,
  });
  if (!claim.numUpdatedRows) return;
  try {
    await sendMail(resetMail(email, publicUrl(), token, lifeLeft));
  } catch (error) {
    // Waiting as long as the link has lived doubles the pause each time.
    await update(digest, { retry_at: now + Math.min(LINK_LIFE - lifeLeft, LONGEST_PAUSE), has_failed: 1 });
    throw error;
  }
  await update(digest, { retry_at: null });
}

function resetMail(to: string, publicUrl: string, token: string, lifeLeft: number): Mail {
  const paragraphs = [
    'Open this link to choose a new password for Commission Tracker:',
    `${publicUrl}/reset-password?token=${token}`,
    'On a phone that has the app, this link opens it:',
    `commissiontracker://reset-password?token=${token}`,
    `The links work once, for ${counted(Math.ceil(lifeLeft / MINUTE), 'minute')}.`,
    "If you didn't ask for this, ignore it. Your password stays as it is.",
  ];
  return { to, subject: 'Reset your Commission Tracker password', text: paragraphs.join('\n\n') };
}
