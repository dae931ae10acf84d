import { prepareLedger } from '@tracker/core/prepare';

import { runWhenIdle } from '@/services/idle';
import { keepInSync } from '@/store/auto-sync';
import { device } from '@/store/this-device';

// Clear of the screen changes that follow a start or a save.
const PREPARE_AFTER_MS = 400;

function keepLedgerPrepared(): () => void {
  const prepare = (): (() => void) =>
    runWhenIdle(prepareLedger(device.state.getState().ledger), PREPARE_AFTER_MS);
  let stopPreparing = prepare();
  const stopWatching = device.state.subscribe((state, before) => {
    if (state.ledger === before.ledger) return;
    stopPreparing();
    stopPreparing = prepare();
  });
  return () => {
    stopWatching();
    stopPreparing();
  };
}

/** What runs for as long as someone is signed in. Gives the function that stops it. */
export function startAccountWork(): () => void {
  const stops = [keepInSync(device), keepLedgerPrepared()];
  return () => stops.forEach((stop) => stop());
}
