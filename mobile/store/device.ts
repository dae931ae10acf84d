import type { Session } from '@tracker/core/api';
import type { AuthBody } from '@tracker/core/auth-schemas';
import type { Moment } from '@tracker/core/days';
import { Refusal } from '@tracker/core/refusal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api, SignInAction } from '../services/api';
import type { KeyValueStorage, SessionVault, Siblings } from '../services/ports';
import { AccountStorage, type Area } from './account-storage';
import { Drafts } from './drafts';
import { Replica } from './replica';
import { serial } from './serial';
import { NO_ACCOUNT, type AccountState, type DeviceState } from './state';
import { Sync } from './sync';

export interface DeviceParts {
  api: Api;
  storage: KeyValueStorage;
  vault: SessionVault;
  siblings: Siblings;
  newId(): string;
  now(): Moment;
}

export interface Account {
  session: Session;
  storage: AccountStorage;
  replica: Replica;
  sync: Sync;
  drafts: Drafts;
}

const EVERYTHING: readonly Area[] = ['cache', 'queue', 'drafts'];

/** Who is signed in on this device, and the state that the screens read. It sets no timers of its own. */
export class Device {
  readonly state: StoreApi<DeviceState> = createStore<DeviceState>(() => ({
    ...NO_ACCOUNT,
    phase: 'starting',
    expiredEmail: null,
  }));
  readonly api: Api;

  private readonly parts: DeviceParts;
  private readonly inTurn = serial();
  private current: Account | null = null;

  constructor(parts: DeviceParts) {
    this.parts = parts;
    this.api = parts.api;
    // What can't be read now is read again by the next sync.
    parts.siblings.listen(() => void this.restore().catch(() => undefined));
  }

  get account(): Account {
    if (!this.current) throw new Error('You are signed out');
    return this.current;
  }

  /** Follows the stored session: at the start, and whenever a sibling tab has changed something. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      const session = await this.readSession();
      if (this.current && session?.token === this.current.session.token)
        return this.current.replica.refresh();
      const staysSignedIn = session?.profile.uid === this.current?.session.profile.uid;
      await this.leave(staysSignedIn ? [] : ['cache']);
      if (session) await this.open(session);
      else this.showSignedOut();
    });
  }

  async sync(): Promise<void> {
    await this.current?.sync.run();
  }

  async signIn<A extends SignInAction>(action: A, body: AuthBody<A>): Promise<void> {
    const session = await this.api.signIn(action, body);
    await this.inTurn(async () => {
      await this.parts.vault.write(session);
      await this.leave([]);
      await this.open(session, action === 'register');
      this.parts.siblings.announce();
    });
  }

  /** Works offline too: the token is gone from the device either way. */
  async signOut(): Promise<void> {
    const { account } = this;
    await this.end(account, EVERYTHING);
    this.api.account('logout', {}, account.session.token).catch(() => undefined);
  }

  async changePassword(body: AuthBody<'change-password'>): Promise<void> {
    await this.signedInCall('change-password', body);
  }

  async deleteAccount(body: AuthBody<'delete-account'>): Promise<void> {
    const { account } = this;
    await this.signedInCall('delete-account', body);
    await this.end(account, EVERYTHING);
    // A sync that met the deletion first took it for an expiry, and kept the queue.
    await account.storage.close(EVERYTHING);
    this.state.setState({ expiredEmail: null });
  }

  private async readSession(): Promise<Session | null> {
    // A keychain restored from another phone can't be decrypted; signing in again replaces it.
    return this.parts.vault.read().catch(() => this.current?.session ?? null);
  }

  private async signedInCall<A extends 'change-password' | 'delete-account'>(
    action: A,
    body: AuthBody<A>,
  ): Promise<void> {
    const { account } = this;
    try {
      await this.api.account(action, body, account.session.token);
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) await this.expire(account);
      throw error;
    }
  }

  private async open(session: Session, isNew: boolean = false): Promise<void> {
    const { api, siblings, newId, now } = this.parts;
    const { token, profile } = session;
    // Only the account that is open may reach the screens, however late another's reply comes.
    const publish = (state: Partial<AccountState>): void => {
      if (this.current === account) this.state.setState(state);
    };
    const storage = new AccountStorage(this.parts.storage, profile.uid);
    const replica = new Replica({ storage, profile, newId, now, publish, announce: siblings.announce });
    const sync = new Sync({
      api,
      token,
      replica,
      siblings,
      report: (trouble) => publish({ trouble }),
      onExpired: () => this.expire(account),
    });
    const account: Account = { session, storage, replica, sync, drafts: new Drafts(storage.area('drafts')) };

    // An unreadable draft is no reason to keep the user out.
    await Promise.all([replica.refresh(), account.drafts.load().catch(() => undefined)]);
    if (isNew) {
      // A new account has nothing to wait for. If that can't be stored, the next sync says so.
      await replica
        .confirm({ ...replica.confirmed, progress: 1, isFirstLoad: false }, [])
        .catch(() => undefined);
    }
    this.current = account;
    replica.publish();
    this.state.setState({ phase: 'signedIn', expiredEmail: null, trouble: null });
  }

  /** The queue stays for the next sign-in. The cache goes, since the owner may have locked this device out. */
  private async expire(account: Account): Promise<void> {
    // A sibling tab may have signed in again since.
    await this.restore();
    await this.end(account, ['cache'], account.session.profile.email);
  }

  private end(account: Account, wiped: readonly Area[], expiredEmail: string | null = null): Promise<void> {
    return this.inTurn(async () => {
      if (this.current !== account) return;
      this.state.setState({ expiredEmail });
      try {
        // The data goes before the session: a kill in between then leaves an account that merely reloads.
        await this.leave(wiped);
      } finally {
        await this.forget(account.session).finally(() => this.showSignedOut());
        this.parts.siblings.announce();
      }
    });
  }

  /** Leaves alone a session that a sibling tab has stored since. */
  private async forget(session: Session): Promise<void> {
    const stored = await this.readSession();
    if (!stored || stored.token === session.token) await this.parts.vault.write(null);
  }

  private async leave(wiped: readonly Area[]): Promise<void> {
    const account = this.current;
    this.current = null;
    account?.sync.stop();
    await account?.storage.close(wiped);
  }

  private showSignedOut(): void {
    this.state.setState({ ...NO_ACCOUNT, phase: 'signedOut' });
  }
}
