import { emptyLedger, type Ledger } from '@tracker/core/ledger/ledger';
import { newProfile } from '@tracker/core/records/profile';

import type { Write } from './queue';

/** Why the last sync failed. */
export type SyncError = 'offline' | 'timeout' | 'server' | 'storage';

export interface AccountState {
  /** The server's last confirmed records, with the waiting writes applied on top. */
  ledger: Ledger;
  waiting: readonly Write[];
  refused: readonly Write[];
  /** Stored writes that this release can't read. */
  unreadable: number;
  /** Records that a waiting write has touched. */
  unsyncedIds: ReadonlySet<string>;
  progress: number;
  isFirstLoad: boolean;
  syncError: SyncError | null;
}

export interface DeviceState extends AccountState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** Set when the server ended the sign-in, as opposed to the user. */
  expiredEmail: string | null;
}

export const NO_ACCOUNT: AccountState = {
  ledger: emptyLedger(newProfile({ uid: '', name: '', email: '', createdAt: '' })),
  waiting: [],
  refused: [],
  unreadable: 0,
  unsyncedIds: new Set(),
  progress: 1,
  isFirstLoad: false,
  syncError: null,
};
