import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES, type Session } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';

import type { AccountRow, Db } from '../database/tables';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { findAccountByEmail, insertAccount, profileOf, withAccountLocked } from './accounts';
import { isKnownAddress, rememberAddress } from './known-addresses';
import { hashPassword, isPassword, requireUncommon } from './passwords';
import { countAttempt, forgetAttempts } from './throttle';
import { issueToken } from './tokens';

function wrongLogin(): Refusal {
  return new Refusal(401, { code: ERROR_CODES.wrongLogin, message: 'Wrong email or password' });
}

/** The same words for a closed server and an unlisted email. */
export function requireAdmitted({ registration }: Settings, email: string): void {
  if (registration === 'open' || registration.includes(email)) return;
  const message = 'Registration is closed on this server. Ask whoever runs it to add your email';
  throw new Refusal(403, { code: 'registration_closed', message });
}

async function startSession(
  transaction: Db,
  account: AccountRow,
  address: string,
  now: number,
): Promise<Session> {
  await rememberAddress(transaction, account, address, now);
  return { token: await issueToken(transaction, account.id, now), profile: profileOf(account) };
}

export async function register(
  services: Services,
  { name, email, password }: AuthBody<'register'>,
  address: string,
): Promise<Session> {
  const { db, clock, hashCost } = services;
  requireAdmitted(services.settings, email);
  requireUncommon(password, 'password');
  await countAttempt(services, 'register', email);
  const passwordHash = await hashPassword(password, hashCost);
  return db.transaction().execute(async (transaction) => {
    const account = await insertAccount(transaction, { name, email, passwordHash }, clock());
    return startSession(transaction, account, address, clock().getTime());
  });
}

export async function logIn(
  services: Services,
  { email, password }: AuthBody<'login'>,
  address: string,
): Promise<Session> {
  const { db, clock, hashCost } = services;
  await countAttempt(services, 'loginFromOneAddress', email, address);
  // Guesses from elsewhere don't lock the owner out of the places where they sign in.
  if (!(await isKnownAddress(db, email, address))) await countAttempt(services, 'login', email);
  const found = await findAccountByEmail(db, email);
  if (!(await isPassword(password, found?.password_hash, hashCost)) || !found) throw wrongLogin();
  return withAccountLocked(db, found.id, async (transaction, account) => {
    // The password may have been replaced while it was being checked.
    if (account.password_hash !== found.password_hash) throw wrongLogin();
    await forgetAttempts(transaction, email);
    return startSession(transaction, account, address, clock().getTime());
  });
}
