import { isInBackground, onForeground } from '@/services/foreground';
import { onNetworkChange } from '@/services/network';

import type { Device } from './device';

export const SYNC_INTERVAL_MS = 30_000;
export const FIRST_RETRY_MS = 2_000;
export const LONGEST_RETRY_MS = 60_000;
// Lets the confirmation of a save reach the screen before the network work starts.
const AFTER_SAVE_MS = 150;

/** Syncs now, after each save, on any change of network, on foreground and at intervals, until stopped. */
export function keepInSync(device: Device): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function syncIn(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void sync(), delayMs);
  }

  async function sync(): Promise<void> {
    timer = undefined;
    await device.sync();
    const { syncError, waiting } = device.state.getState();
    failures = syncError ? failures + 1 : 0;
    // A timer set meanwhile, by a save or a reconnection, is due sooner than the next would be.
    if (timer !== undefined || (isInBackground() && waiting.length === 0)) return;
    syncIn(syncError ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) : SYNC_INTERVAL_MS);
  }

  function syncAfresh(): void {
    failures = 0;
    syncIn(0);
  }

  const stopNetwork = onNetworkChange(syncAfresh);
  const stopForeground = onForeground(syncAfresh);
  const stopWatching = device.state.subscribe((state, before) => {
    if (state.ledger.profile.uid !== before.ledger.profile.uid) syncAfresh();
    else if (state.waiting.length > before.waiting.length) syncIn(AFTER_SAVE_MS);
  });
  syncAfresh();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopNetwork();
    stopForeground();
    stopWatching();
  };
}
