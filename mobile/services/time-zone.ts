import { getCalendars } from 'expo-localization';

import { onForeground } from './foreground';
import { restartApp } from './installed-app';

/**
 * Hermes keeps the offset that it started with, and React Native never resets it, so "today" and the
 * reminders would stay in the zone that the phone has left. Gives the function that stops watching.
 */
export function followTimeZone(): () => void {
  const { timeZone } = getCalendars()[0];
  return onForeground(() => {
    if (getCalendars()[0].timeZone !== timeZone) restartApp();
  });
}
