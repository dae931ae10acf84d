import type { Session } from '@tracker/core/api/protocol';
import type { SignOutReason } from '@tracker/core/values/refusal';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Account, type DeviceParts } from './account';
import { Copies } from './copies';
import { NO_ACCOUNT, type DeviceState } from './state';

type Erasure = 'nothing' | 'cache' | 'everything';

/** With no reason the server may have lost its data, and this copy may be the last. */
function erasureFor(account: Account, reason?: SignOutReason): Erasure {
  if (reason === 'account_deleted') return 'everything';
  return reason === 'ended' || account.wasLongUnused ? 'cache' : 'nothing';
}

/** Who is signed in on this device, and the state that the screens read. It sets no timers of its own. */
export class Device {
  readonly state: StoreApi<DeviceState> = createStore<DeviceState>(() => ({
    ...NO_ACCOUNT,
    phase: 'starting',
    endedSignIn: null,
    copies: [],
  }));
  /** Null while nobody is signed in. */
  current: Account | null = null;

  private readonly parts: DeviceParts;
  private readonly copies: Copies;
  private readonly mutex = new Mutex();

  constructor(parts: DeviceParts) {
    this.parts = parts;
    this.copies = new Copies(parts.storage, parts.now);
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
      const { current } = this;
      if (current && session?.token === current.session.token) return current.replica.refresh();
      this.leave();
      if (current) await this.copies.repeatErasure(current.folder);
      await (session ? this.open(session) : this.showSignedOut());
    });
  }

  async sync(): Promise<void> {
    const account = this.current;
    if (!account) return;
    await account.sync.run();
    account.wasLongUnused = false;
  }

  begin(session: Session, isNewAccount: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.parts.sessionStore.write(session);
      this.leave();
      await this.open(session, isNewAccount);
      this.parts.otherTabs.announce();
    });
  }

  /** The server no longer takes the account's token. */
  async endedByServer(account: Account, reason?: SignOutReason): Promise<void> {
    // Another tab may have signed in again since.
    await this.restore();
    await this.end(account, erasureFor(account, reason), { email: account.profile.email, reason });
  }

  end(account: Account, erasure: Erasure, endedSignIn: DeviceState['endedSignIn'] = null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.current !== account) return;
      this.state.setState({ endedSignIn });
      this.leave();
      try {
        // The data goes before the session: a kill in between then leaves an account that merely reloads.
        if (erasure === 'nothing') await this.copies.markUsed(account.folder, account.profile);
        else await this.copies.erase(account.folder, erasure);
      } finally {
        await this.forget(account.session).finally(() => this.showSignedOut());
        this.parts.otherTabs.announce();
      }
    });
  }

  /** Erases what is stored for an account that isn't signed in. */
  removeCopy(folder: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await this.readSession()) return;
      await this.copies.erase(folder, 'everything');
      await this.showSignedOut();
      this.parts.otherTabs.announce();
    });
  }

  private async readSession(): Promise<Session | null> {
    // A keychain restored from another phone can't be decrypted; signing in again replaces it.
    return this.parts.sessionStore.read().catch(() => this.current?.session ?? null);
  }

  private async open(session: Session, isNew: boolean = false): Promise<void> {
    const copy = await this.copies.find(session.profile);
    const folder = copy?.folder ?? session.profile.uid;
    await this.copies.markUsed(folder, session.profile);
    const account: Account = new Account(this.parts, session, folder, {
      // Only the account that is open may reach the screens, however late another's reply comes.
      publish: (state) => this.current === account && this.state.setState(state),
      onSignedOut: (reason) => this.endedByServer(account, reason),
    });
    await Promise.all([account.load(isNew), this.copies.eraseUnusedCaches(folder)]);
    this.current = account;
    account.wasLongUnused = copy !== undefined && this.copies.isLongUnused(copy);
    account.replica.publish();
    this.state.setState({
      phase: 'signedIn',
      endedSignIn: null,
      copies: [],
      drafts: account.drafts.all(),
      syncError: null,
      stuck: null,
    });
  }

  /** Leaves alone a session that another tab has stored since. */
  private async forget(session: Session): Promise<void> {
    const stored = await this.readSession();
    if (!stored || stored.token === session.token) await this.parts.sessionStore.write(null);
  }

  private leave(): void {
    this.current?.close();
    this.current = null;
  }

  private async showSignedOut(): Promise<void> {
    this.state.setState({ ...NO_ACCOUNT, phase: 'signedOut' });
    await this.copies.eraseUnusedCaches();
    this.state.setState({ copies: await this.copies.list() });
  }
}
