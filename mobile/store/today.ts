import { dayOf, type Day } from '@tracker/core/values/days';
import { useSyncExternalStore } from 'react';

import { onForeground } from '@/services/foreground';

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
const CHECK_EVERY_MS = 10_000;

export function currentDay(): Day {
  return dayOf(new Date());
}

function subscribe(notify: () => void): () => void {
  const timer = setInterval(notify, CHECK_EVERY_MS);
  const stopForeground = onForeground(notify);
  return () => {
    clearInterval(timer);
    stopForeground();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(subscribe, currentDay);
}
