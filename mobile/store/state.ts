import { emptyLedger, type Ledger } from '@tracker/core/ledger/ledger';
import { newProfile } from '@tracker/core/records/profile';
import type { Write } from '@tracker/core/sync/write';
import type { SignOutReason } from '@tracker/core/values/refusal';

import type { Copy } from './copies';
import type { Draft } from './drafts';

/** Why the last sync failed. */
export type SyncError = 'offline' | 'timeout' | 'server' | 'storage';

export interface AccountState {
  /** The server's last confirmed records, with the waiting writes applied on top. */
  ledger: Ledger;
  waiting: readonly Write[];
  /** What is listed under "Not synced": one write for each record. */
  refused: readonly Write[];
  /** The waiting write that the server keeps failing on. */
  stuck: Write | null;
  /** Stored writes that this release can't read. */
  unreadable: number;
  /** Records that a waiting write has touched. */
  unsyncedIds: ReadonlySet<string>;
  drafts: ReadonlyMap<string, Draft>;
  progress: number;
  isFirstLoad: boolean;
  syncError: SyncError | null;
}

export interface DeviceState extends AccountState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** Set when the server ended the sign-in, as opposed to the user. */
  endedSignIn: { email: string; reason?: SignOutReason } | null;
  /** While nobody is signed in: the accounts whose work this device holds. */
  copies: readonly Copy[];
}

export const NO_ACCOUNT: AccountState = {
  ledger: emptyLedger(newProfile({ uid: '', name: '', email: '', createdAt: '' })),
  waiting: [],
  refused: [],
  stuck: null,
  unreadable: 0,
  unsyncedIds: new Set(),
  drafts: new Map(),
  progress: 1,
  isFirstLoad: false,
  syncError: null,
};
