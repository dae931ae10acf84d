import type { Session } from '@tracker/core/api/protocol';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Account, type DeviceParts } from './account';
import type { Area } from './account-storage';
import { NO_ACCOUNT, type DeviceState } from './state';

/** Who is signed in on this device, and the state that the screens read. It sets no timers of its own. */
export class Device {
  readonly state: StoreApi<DeviceState> = createStore<DeviceState>(() => ({
    ...NO_ACCOUNT,
    phase: 'starting',
    expiredEmail: null,
  }));
  /** Null while nobody is signed in. */
  current: Account | null = null;

  private readonly parts: DeviceParts;
  private readonly mutex = new Mutex();

  constructor(parts: DeviceParts) {
    this.parts = parts;
    // What can't be read now is read again by the next sync.
    parts.otherTabs.listen(() => void this.restore().catch(() => undefined));
  }

  get account(): Account {
    if (!this.current) throw new Error('You are signed out');
    return this.current;
  }

  /** Follows the stored session: at the start, and whenever another tab has changed something. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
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

  begin(session: Session, isNewAccount: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.parts.sessionStore.write(session);
      await this.leave([]);
      await this.open(session, isNewAccount);
      this.parts.otherTabs.announce();
    });
  }

  /** The queue stays for the next sign-in. The cache goes, since the owner may have locked this device out. */
  async expire(account: Account): Promise<void> {
    // Another tab may have signed in again since.
    await this.restore();
    await this.end(account, ['cache'], account.session.profile.email);
  }

  end(account: Account, wiped: readonly Area[], expiredEmail: string | null = null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.current !== account) return;
      this.state.setState({ expiredEmail });
      try {
        // The data goes before the session: a kill in between then leaves an account that merely reloads.
        await this.leave(wiped);
      } finally {
        await this.forget(account.session).finally(() => this.showSignedOut());
        this.parts.otherTabs.announce();
      }
    });
  }

  private async readSession(): Promise<Session | null> {
    // A keychain restored from another phone can't be decrypted; signing in again replaces it.
    return this.parts.sessionStore.read().catch(() => this.current?.session ?? null);
  }

  private async open(session: Session, isNew: boolean = false): Promise<void> {
    const account: Account = new Account(this.parts, session, {
      // Only the account that is open may reach the screens, however late another's reply comes.
      publish: (state) => this.current === account && this.state.setState(state),
      onExpired: () => this.expire(account),
    });
    await account.load(isNew);
    this.current = account;
    account.replica.publish();
    this.state.setState({ phase: 'signedIn', expiredEmail: null, syncError: null });
  }

  /** Leaves alone a session that another tab has stored since. */
  private async forget(session: Session): Promise<void> {
    const stored = await this.readSession();
    if (!stored || stored.token === session.token) await this.parts.sessionStore.write(null);
  }

  private async leave(wiped: readonly Area[]): Promise<void> {
    const account = this.current;
    this.current = null;
    await account?.close(wiped);
  }

  private showSignedOut(): void {
    this.state.setState({ ...NO_ACCOUNT, phase: 'signedOut' });
  }
}
