import type { Ledger } from '@tracker/core/ledger/ledger';

import type { Draft } from './drafts';
import { device } from './this-device';

/** For event handlers, which need the ledger as it is then and shouldn't re-render with it. */
export function currentLedger(): Ledger {
  return device.state.getState().ledger;
}

export function syncNow(): Promise<void> {
  return device.sync();
}

export function countUnsynced(): number {
  const { waiting, refused, unreadable } = device.state.getState();
  return waiting.length + refused.length + unreadable;
}

export function isInTouch(): boolean {
  return device.state.getState().syncError === null;
}

/** For what leaves the app: a part of the account would pass for all of it. */
export function wholeLedger(): Ledger {
  const { ledger, progress } = device.state.getState();
  if (progress < 1) throw new Error('Your records are still loading. Try again when they are all here');
  return ledger;
}

export function countDrafts(): number {
  return device.state.getState().drafts.size;
}

export function readDraft(name: string): Draft | undefined {
  return device.current?.drafts.get(name);
}

export function storeDraft(name: string, draft: Draft | undefined): void {
  device.current?.drafts.set(name, draft);
}
