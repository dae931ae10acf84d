import type { Session } from '@tracker/core/api/protocol';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import type { Moment } from '@tracker/core/values/days';

import type { Api } from '../services/api';
import type { KeyValueStorage, OtherTabs, SessionStore } from '../services/ports';
import { AccountStorage, type Area } from './account-storage';
import { Drafts } from './drafts';
import { Replica } from './replica';
import type { AccountState, SyncError } from './state';
import { Sync } from './sync';

export interface DeviceParts {
  api: Api;
  storage: KeyValueStorage;
  sessionStore: SessionStore;
  otherTabs: OtherTabs;
  newId(): string;
  now(): Moment;
}

interface AccountListeners {
  publish(state: Partial<AccountState>): void;
  onExpired(): Promise<void>;
}

/** A signed-in account on this device: what is stored for it, and its sync. */
export class Account {
  readonly session: Session;
  readonly replica: Replica;
  readonly sync: Sync;
  readonly drafts: Drafts;

  private readonly storage: AccountStorage;

  constructor(parts: DeviceParts, session: Session, { publish, onExpired }: AccountListeners) {
    const { api, otherTabs, newId, now } = parts;
    const profile = upgradeRecord('profile', session.profile);
    const storage = new AccountStorage(parts.storage, profile.uid);
    const replica = new Replica({ storage, profile, newId, now, publish, announce: otherTabs.announce });
    const report = (syncError: SyncError | null): void => publish({ syncError });
    this.session = session;
    this.storage = storage;
    this.replica = replica;
    this.sync = new Sync({ api, token: session.token, replica, otherTabs, report, onExpired });
    this.drafts = new Drafts(storage.area('drafts'));
  }

  async load(isNew: boolean): Promise<void> {
    const { replica, drafts } = this;
    // An unreadable draft is no reason to keep the user out.
    await Promise.all([replica.refresh(), drafts.load().catch(() => undefined)]);
    if (!isNew) return;
    // A new account has nothing to wait for. If that can't be stored, the next sync says so.
    await replica
      .confirm({ ...replica.confirmed, progress: 1, isFirstLoad: false }, [])
      .catch(() => undefined);
  }

  async close(wiped: readonly Area[]): Promise<void> {
    this.sync.stop();
    await this.storage.close(wiped);
  }
}
