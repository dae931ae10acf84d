import { LIMITS } from '@tracker/core/values/limits';
import { Refusal } from '@tracker/core/values/refusal';
import { counted } from '@tracker/core/values/text';
import { sql } from 'kysely';

import type { Db } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { MINUTE } from '../time';

export const THROTTLE_WINDOW = LIMITS.attemptMinutes * MINUTE;

/** Attempts allowed for one email address in a window. */
export const ACCOUNT_LIMITS = {
  // Lower than `login`, so a guesser at one address can't use up the owner's attempts.
  loginFromOneAddress: 10,
  login: 25,
  passwordCheck: 10,
  register: 10,
  resetMail: LIMITS.resetMails,
} as const;

export class Throttled extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(wait: number, what: 'attempts' | 'changes' = 'attempts') {
    const message = `Too many ${what}. Try again in ${counted(Math.ceil(wait / MINUTE), 'minute')}`;
    super(429, { code: `too_many_${what}`, message });
    this.retryAfterSeconds = Math.ceil(wait / 1000);
  }
}

/** Counts in the database, which all processes share. Attempts past the limit don't lengthen the wait. */
export async function countAttempt(
  { db, clock, settings }: Services,
  limit: keyof typeof ACCOUNT_LIMITS,
  email: string,
  address: string = '',
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = clock().getTime();
  const isOver = sql<boolean>`throttles.expires_at <= ${now}`;
  const { attempts, expires_at } = await db
    .insertInto('throttles')
    .values({
      email_digest: digestOf(email),
      scope: digestOf(limit + address),
      attempts: 1,
      expires_at: now + THROTTLE_WINDOW,
    })
    .onConflict((clash) =>
      clash.columns(['email_digest', 'scope']).doUpdateSet({
        attempts: sql`case when ${isOver} then 1 else throttles.attempts + 1 end`,
        expires_at: sql`case when ${isOver} then excluded.expires_at else throttles.expires_at end`,
      }),
    )
    .returning(['attempts', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (attempts > ACCOUNT_LIMITS[limit]) throw new Throttled(expires_at - now);
}

/** For when the owner has proved who they are. */
export async function forgetAttempts(db: Db, email: string): Promise<void> {
  await db.deleteFrom('throttles').where('email_digest', '=', digestOf(email)).execute();
}
