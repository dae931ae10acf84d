import { setTimeout as pause } from 'node:timers/promises';

import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { changesOf } from '@tracker/core/records/changes';
import { Refusal } from '@tracker/core/values/refusal';

import type { AccountRow, Db, TokenRow } from '../database/tables';
import { storeChanges } from '../ledger/apply-command';
import { newStamp } from '../ledger/cursors';
import type { Services } from '../services';
import { MINUTE, SECOND } from '../time';
import {
  emailTaken,
  findAccountByEmail,
  profileOf,
  readAccount,
  signedOut,
  withAccountLocked,
} from './accounts';
import { eraseDeletedAccounts, markDeleted } from './deletion';
import { hashPassword, isPassword, requireUncommon } from './passwords';
import { requireAdmitted } from './sign-in';
import { countAttempt, forgetAttempts } from './throttle';
import { endSignIns } from './tokens';

const RECENT_SIGN_IN = 5 * MINUTE;
// Erasing a very large account takes longer than the app waits for a reply.
const ERASURE_WAIT = 10 * SECOND;

/** Ends every reset link, and every sign-in but `kept`. */
async function endAccess(transaction: Db, { id }: AccountRow, kept?: TokenRow): Promise<void> {
  await endSignIns(transaction, 'ended', (row) =>
    row('account_id', '=', id).and('digest', '!=', kept?.digest ?? ''),
  );
  await transaction.deleteFrom('reset_links').where('account_id', '=', id).execute();
}

export async function replacePassword(
  transaction: Db,
  account: AccountRow,
  passwordHash: string,
  now: Date,
  kept?: TokenRow,
): Promise<void> {
  await transaction
    .updateTable('accounts')
    .set({ password_hash: passwordHash, password_changed_at: now.getTime() })
    .where('id', '=', account.id)
    .execute();
  await endAccess(transaction, account, kept);
  await forgetAttempts(transaction, account.email);
}

export async function changePassword(
  services: Services,
  signIn: TokenRow,
  { newPassword, currentPassword }: AuthBody<'change-password'>,
): Promise<void> {
  requireUncommon(newPassword, 'newPassword');
  if (currentPassword !== undefined) {
    await requirePassword(services, signIn, currentPassword, 'currentPassword');
  } else if (services.clock().getTime() - signIn.signed_in_at > RECENT_SIGN_IN) {
    throw new Refusal(403, {
      code: ERROR_CODES.reauthRequired,
      message: 'Enter your current password to continue',
    });
  }
  const passwordHash = await hashPassword(newPassword, services.hashCost);
  await whileSignedIn(services, signIn, (transaction, account) =>
    replacePassword(transaction, account, passwordHash, services.clock(), signIn),
  );
}

export async function changeEmail(
  services: Services,
  signIn: TokenRow,
  { email, password }: AuthBody<'change-email'>,
): Promise<void> {
  requireAdmitted(services.settings, email);
  await requirePassword(services, signIn, password, 'password');
  await countAttempt(services, 'register', email);
  await whileSignedIn(services, signIn, async (transaction, account) => {
    if (account.email === email) return;
    // A restore keeps the later email along with the later password.
    await transaction
      .updateTable('accounts')
      .set({ email, password_changed_at: services.clock().getTime() })
      .where('id', '=', account.id)
      .execute();
    await transaction.deleteFrom('known_addresses').where('account_id', '=', account.id).execute();
    await storeChanges(transaction, account, changesOf({ profile: { ...profileOf(account), email } }), {
      stamp: newStamp(),
    });
    await endAccess(transaction, account, signIn);
  }).catch(async (error: unknown) => {
    // The unique index decides between two that want one email at once, and each engine words that its own way.
    const owner = await findAccountByEmail(services.db, email);
    throw owner && owner.id !== signIn.account_id ? emailTaken() : error;
  });
}

export async function deleteAccount(
  services: Services,
  signIn: TokenRow,
  { password }: AuthBody<'delete-account'>,
): Promise<void> {
  await requirePassword(services, signIn, password, 'password');
  await whileSignedIn(services, signIn, markDeleted);
  const erased = services.background.start('erase deleted accounts', () => eraseDeletedAccounts(services));
  await Promise.race([erased, pause(ERASURE_WAIT, undefined, { ref: false })]);
}

async function requirePassword(
  services: Services,
  signIn: TokenRow,
  password: string,
  field: string,
): Promise<void> {
  const account = await readAccount(services.db, signIn.account_id);
  await countAttempt(services, 'passwordCheck', account.email);
  if (await isPassword(password, account.password_hash, services.hashCost)) return;
  const message = 'Wrong password';
  throw new Refusal(403, { code: ERROR_CODES.wrongPassword, message, fields: { [field]: message } });
}

/** Hashing takes a while, and a reset in the meantime must win over the sign-in that it ended. */
function whileSignedIn(
  { db }: Services,
  signIn: TokenRow,
  work: (transaction: Db, account: AccountRow) => Promise<void>,
): Promise<void> {
  return withAccountLocked(db, signIn.account_id, async (transaction, account) => {
    await transaction
      .selectFrom('tokens')
      .select('digest')
      .where('digest', '=', signIn.digest)
      .executeTakeFirstOrThrow(() => signedOut());
    await work(transaction, account);
  });
}
