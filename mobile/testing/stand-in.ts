import { createHash, randomUUID } from 'node:crypto';

import { AUTH_SCHEMAS, type AuthAction, type AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES, type BatchReply, type ChangesPage, type Session } from '@tracker/core/api/protocol';
import { newProfile } from '@tracker/core/records/profile';
import { validate } from '@tracker/core/rules/validation';
import type { TimedCommand } from '@tracker/core/testing/ledgers';
import { conflict, Refusal, REVERT_PAYOUT_FIRST, type SignOutReason } from '@tracker/core/values/refusal';

import { TIMEOUT_MS, Unreachable, type Api, type Delivery, type SignInAction } from '../services/api';
import { StandInAccount } from './stand-in-account';

/** `lostReply` lets the call take effect first. */
export type Failure = 'network' | 'timeout' | 'lostReply' | 401 | 409 | 429 | 500;
export type CallName = AuthAction | 'send' | 'changes';

export interface SeedOptions {
  /** Usually `sampleWork(...)`. */
  history?: readonly TimedCommand[];
  name?: string;
  email?: string;
  password?: string;
}

export interface Seeded extends Session {
  email: string;
  password: string;
  account: StandInAccount;
}

interface Grant {
  account: StandInAccount;
  issuedAt: number;
}

type Handlers = { [A in AuthAction]: (body: AuthBody<A>, token?: string) => object | void };

const RECENT_SIGN_IN_MS = 5 * 60_000;
const RESET_LINK_MS = 30 * 60_000;

const ERRORS: Record<Failure, () => Error> = {
  network: () => new Unreachable(),
  timeout: () => new Unreachable(true),
  lostReply: () => new Unreachable(),
  401: () => new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue' }),
  409: () => conflict('job_paid', REVERT_PAYOUT_FIRST),
  429: () => new Refusal(429, { code: 'too_many_attempts', message: 'Too many attempts. Try again later' }),
  500: () =>
    new Refusal(500, { code: 'server_error', message: 'Something went wrong on the server. Try again' }),
};

/** The API in memory, running core's rules. It has no list of common passwords and no rate limits. */
export class StandIn implements Api {
  /** Each call waits this long on a timer, and times out if the real client would. */
  delayMs = 0;
  /** Every call fails this way until it is set back to null. */
  failure: Failure | null = null;
  pageSize = 1_000;
  /** Added to the clock, to age sign-ins and reset links. */
  clockAheadMs = 0;
  readonly calls: CallName[] = [];
  /** The reset links "mailed" so far. */
  readonly outbox: { email: string; token: string }[] = [];
  /** By email. */
  readonly accounts = new Map<string, StandInAccount>();

  private readonly signIns = new Map<string, Grant>();
  private readonly endedSignIns = new Map<string, SignOutReason>();
  private readonly resetLinks = new Map<string, Grant>();
  private readonly nextFailures = new Map<CallName, Failure>();

  /** Makes an account with that history, signed in. */
  seed(options: SeedOptions = {}): Seeded {
    const { name = 'Sam Rivera', email = 'sam@example.com', password = 'brass tumbler 42' } = options;
    if (this.accounts.has(email)) {
      throw conflict('email_taken', 'An account with this email already exists', 'email');
    }
    const createdAt = new Date(this.now()).toISOString();
    const account = new StandInAccount(newProfile({ uid: randomUUID(), name, email, createdAt }), password);
    for (const step of options.history ?? []) account.apply(step);
    this.accounts.set(email, account);
    return { ...this.startSession(account), email, password, account };
  }

  /** Makes an empty account for a sign-in that a device already holds. */
  adopt({ token, profile }: Session, password: string): StandInAccount {
    const account = new StandInAccount(newProfile(profile), password);
    this.accounts.set(profile.email, account);
    this.signIns.set(token, { account, issuedAt: this.now() });
    return account;
  }

  /** Fails the next call of that name only. */
  failNext(call: CallName, failure: Failure): void {
    this.nextFailures.set(call, failure);
  }

  /** As if their owners had. */
  endSignIns(): void {
    for (const token of this.signIns.keys()) this.endedSignIns.set(token, 'ended');
    this.signIns.clear();
  }

  /** As after a restore. */
  forgetSignIns(): void {
    this.signIns.clear();
  }

  signIn<A extends SignInAction>(action: A, body: AuthBody<A>): Promise<Session> {
    return this.authCall(action, body) as Promise<Session>;
  }

  async account<A extends Exclude<AuthAction, SignInAction>>(
    action: A,
    body: AuthBody<A>,
    token?: string,
  ): Promise<{ email?: string }> {
    return (await this.authCall(action, body, token)) ?? {};
  }

  send(token: string, delivery: Delivery, lastSeen?: string): Promise<string> {
    return this.call('send', () => this.accountAt(token, lastSeen).receive(overTheWire(delivery)));
  }

  sendBatch(token: string, deliveries: readonly Delivery[], lastSeen?: string): Promise<BatchReply> {
    return this.call('send', () => {
      const account = this.accountAt(token, lastSeen);
      const cursors: string[] = [];
      try {
        for (const delivery of deliveries) cursors.push(account.receive(overTheWire(delivery)));
      } catch (error) {
        if (cursors.length === 0 || !(error instanceof Refusal) || error.status >= 500) throw error;
      }
      return { accepted: cursors.length, cursor: cursors.at(-1) ?? '' };
    });
  }

  changes(
    token: string,
    since: string | null,
    { lastSeen, limit = Infinity }: Parameters<Api['changes']>[2] = {},
  ): Promise<ChangesPage> {
    return this.call('changes', () =>
      overTheWire(this.accountAt(token, lastSeen).changesSince(since, Math.min(limit, this.pageSize))),
    );
  }

  private readonly handlers: Handlers = {
    register: (body) => {
      const { token, profile } = this.seed(body);
      return { token, profile };
    },
    login: ({ email, password }) => {
      const account = this.accounts.get(email);
      if (account?.password === password) return this.startSession(account);
      throw new Refusal(401, { code: ERROR_CODES.wrongLogin, message: 'Wrong email or password' });
    },
    logout: (_body, token = '') => {
      this.signInOf(token);
      this.signIns.delete(token);
      this.endedSignIns.set(token, 'ended');
    },
    'forgot-password': ({ email }) => {
      const account = this.accounts.get(email);
      if (account) this.outbox.push({ email, token: this.grant(this.resetLinks, account) });
    },
    'end-sign-in': ({ tokenDigest }) => {
      const isMeant = (token: string): boolean =>
        createHash('sha256').update(token).digest('hex') === tokenDigest;
      for (const token of [...this.signIns.keys()].filter(isMeant)) this.handlers.logout({}, token);
    },
    'check-reset-link': ({ token }) => ({ email: this.linkOf(token).account.ledger.profile.email }),
    'reset-password': ({ token, password }) => {
      const link = this.linkOf(token);
      link.account.password = password;
      this.revokeGrants(link.account, 'ended');
    },
    'change-password': ({ newPassword, currentPassword }, token) => {
      const { account, issuedAt } = this.signInOf(token);
      if (currentPassword !== undefined) requirePassword(account, currentPassword, 'currentPassword');
      else if (this.now() - issuedAt > RECENT_SIGN_IN_MS) {
        const message = 'Enter your current password to continue';
        throw new Refusal(403, { code: ERROR_CODES.reauthRequired, message });
      }
      account.password = newPassword;
      this.revokeGrants(account, 'ended', token);
    },
    'change-email': () => {
      throw new Error('Changing the email is tested against the real server');
    },
    'delete-account': ({ password }, token) => {
      const { account } = this.signInOf(token);
      requirePassword(account, password, 'password');
      this.accounts.delete(account.ledger.profile.email);
      this.revokeGrants(account, 'account_deleted');
    },
  };

  private authCall<A extends AuthAction>(
    action: A,
    body: AuthBody<A>,
    token?: string,
  ): Promise<object | void> {
    return this.call(action, () => {
      const cleaned = validate<unknown>(AUTH_SCHEMAS[action], body) as AuthBody<A>;
      return this.handlers[action](cleaned, token);
    });
  }

  private async call<T>(name: CallName, work: () => T): Promise<T> {
    const { delayMs } = this;
    const failure = this.nextFailures.get(name) ?? this.failure ?? (delayMs < TIMEOUT_MS ? null : 'timeout');
    this.nextFailures.delete(name);
    this.calls.push(name);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, TIMEOUT_MS)));
    if (failure === null) return work();
    if (failure === 'lostReply') work();
    throw ERRORS[failure]();
  }

  private now(): number {
    return Date.now() + this.clockAheadMs;
  }

  private grant(grants: Map<string, Grant>, account: StandInAccount): string {
    const token = randomUUID();
    grants.set(token, { account, issuedAt: this.now() });
    return token;
  }

  private revokeGrants(owner: StandInAccount, reason: SignOutReason, keptToken?: string): void {
    for (const grants of [this.signIns, this.resetLinks]) {
      for (const [token, { account }] of grants) {
        if (account !== owner || token === keptToken) continue;
        grants.delete(token);
        this.endedSignIns.set(token, reason);
      }
    }
  }

  private startSession(account: StandInAccount): Session {
    return { token: this.grant(this.signIns, account), profile: account.ledger.profile };
  }

  private linkOf(token: string): Grant {
    const link = this.resetLinks.get(token);
    if (link && this.now() - link.issuedAt < RESET_LINK_MS) return link;
    const message = 'This link has expired or was already used. Ask for a new one';
    throw new Refusal(400, { code: ERROR_CODES.resetLinkInvalid, message });
  }

  private signInOf(token: string = ''): Grant {
    const signIn = this.signIns.get(token);
    if (!signIn) throw Object.assign(ERRORS[401](), { reason: this.endedSignIns.get(token) });
    return signIn;
  }

  private accountAt(token: string, lastSeen?: string): StandInAccount {
    const { account } = this.signInOf(token);
    if (lastSeen) account.sequenceAt(lastSeen);
    return account;
  }
}

function requirePassword(account: StandInAccount, password: string, field: string): void {
  if (password === account.password) return;
  const message = 'Wrong password';
  throw new Refusal(403, { code: ERROR_CODES.wrongPassword, message, fields: { [field]: message } });
}

/** Neither side may share an object with the other, or see a field that is undefined. */
function overTheWire<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}
