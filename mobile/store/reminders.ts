import { planReminders } from '@tracker/core/reports/reminders';
import { Mutex } from 'async-mutex';

import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';

import { device } from './this-device';

const mutex = new Mutex();
// Several changes in a row are planned once.
const SETTLE_MS = 500;
let scheduled: string | undefined;

/** Makes the phone's reminders match the ledger. With nobody signed in, that is none. */
export function replanReminders(): Promise<void> {
  return mutex.runExclusive(async () => {
    const { phase, ledger } = device.state.getState();
    const plan =
      phase === 'signedIn' && (await notifier.isAllowed()) ? planReminders(ledger, new Date()) : [];
    const planText = JSON.stringify(plan);
    if (planText === scheduled) return;
    scheduled = undefined;
    await notifier.schedule(plan);
    scheduled = planText;
  });
}

/** Gives the function that stops it. */
export function keepRemindersPlanned(): () => void {
  if (!notifier.isAvailable) return () => undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const replanSoon = (): void => {
    clearTimeout(timer);
    // A plan that fails is made again at the next change or foreground.
    timer = setTimeout(() => replanReminders().catch(() => undefined), SETTLE_MS);
  };
  const stopForeground = onForeground(replanSoon);
  const stopWatching = device.state.subscribe((state, before) => {
    if (state.ledger !== before.ledger || state.phase !== before.phase) replanSoon();
  });
  return () => {
    clearTimeout(timer);
    stopForeground();
    stopWatching();
  };
}
