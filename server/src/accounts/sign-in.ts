import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES, type Session } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';

import type { Services } from '../services';
import { findAccountByEmail, insertAccount, profileOf, withAccountLocked } from './accounts';
import { hashPassword, isPassword, requireUncommon } from './passwords';
import { countAttempt, forgetAttempts } from './throttle';
import { issueToken } from './tokens';

function wrongLogin(): Refusal {
  return new Refusal(401, { code: ERROR_CODES.wrongLogin, message: 'Wrong email or password' });
}

export async function register(
  services: Services,
  { name, email, password }: AuthBody<'register'>,
): Promise<Session> {
  const { db, clock, hashCost } = services;
  requireUncommon(password, 'password');
  await countAttempt(services, 'register', email);
  const passwordHash = await hashPassword(password, hashCost);
  return db.transaction().execute(async (transaction) => {
    const account = await insertAccount(transaction, { name, email, passwordHash }, clock());
    return {
      token: await issueToken(transaction, account.id, clock().getTime()),
      profile: profileOf(account),
    };
  });
}

export async function logIn(
  services: Services,
  { email, password }: AuthBody<'login'>,
  address: string,
): Promise<Session> {
  const { db, clock, hashCost } = services;
  await countAttempt(services, 'loginFromOneAddress', email, address);
  await countAttempt(services, 'login', email);
  const found = await findAccountByEmail(db, email);
  if (!(await isPassword(password, found?.password_hash, hashCost)) || !found) throw wrongLogin();
  return withAccountLocked(db, found.id, async (transaction, account) => {
    // The password may have been replaced while it was being checked.
    if (account.password_hash !== found.password_hash) throw wrongLogin();
    await forgetAttempts(transaction, email);
    return {
      token: await issueToken(transaction, account.id, clock().getTime()),
      profile: profileOf(account),
    };
  });
}
