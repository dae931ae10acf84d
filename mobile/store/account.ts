import type { Session } from '@tracker/core/api/protocol';
import type { Profile } from '@tracker/core/records/profile';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import type { Moment } from '@tracker/core/values/days';
import type { SignOutReason } from '@tracker/core/values/refusal';

import type { Api } from '../services/api';
import type { KeyValueStorage, OtherTabs, SessionStore } from '../services/ports';
import { AccountStorage } from './account-storage';
import { Drafts } from './drafts';
import { Replica } from './replica';
import type { AccountState } from './state';
import { Sync } from './sync';

export interface DeviceParts {
  api: Api;
  storage: KeyValueStorage;
  sessionStore: SessionStore;
  otherTabs: OtherTabs;
  newId(): string;
  now(): Moment;
  /** Lets the screen have a turn. */
  pause(): Promise<void>;
}

interface AccountListeners {
  publish(state: Partial<AccountState>): void;
  onSignedOut(reason?: SignOutReason): Promise<void>;
}

/** A signed-in account on this device: what is stored for it, and its sync. */
export class Account {
  readonly session: Session;
  readonly folder: string;
  readonly storage: AccountStorage;
  readonly replica: Replica;
  readonly sync: Sync;
  readonly drafts: Drafts;
  /** True from opening a long unused copy until its first sync, whatever comes of that. */
  wasLongUnused = false;

  constructor(parts: DeviceParts, session: Session, folder: string, listeners: AccountListeners) {
    const storage = new AccountStorage(parts.storage, folder);
    this.session = session;
    this.folder = folder;
    this.storage = storage;
    this.replica = new Replica({
      ...parts,
      ...listeners,
      storage,
      profile: upgradeRecord('profile', session.profile),
    });
    this.sync = new Sync({ ...parts, ...listeners, token: session.token, replica: this.replica });
    this.drafts = new Drafts(storage.area('drafts'), () => listeners.publish({ drafts: this.drafts.all() }));
  }

  /** Its email may have changed since the sign-in. */
  get profile(): Profile {
    return { ...this.replica.confirmed.ledger.profile, uid: this.session.profile.uid };
  }

  async load(isNew: boolean): Promise<void> {
    const { replica, drafts } = this;
    // An unreadable draft is no reason to keep the user out.
    await Promise.all([replica.refresh(), drafts.load().catch(() => undefined)]);
    if (!isNew || replica.confirmed.cursor) return;
    // A new account has nothing to wait for. If that can't be stored, the next sync says so.
    await replica
      .confirm({ ...replica.confirmed, progress: 1, isFirstLoad: false }, [])
      .catch(() => undefined);
  }

  close(): void {
    this.sync.stop();
    this.storage.close();
  }
}
