import type { Ledger } from '../ledger/ledger';
import { dayOf, shiftDay, toLocalDate, type Day } from '../values/days';
import { daysIn } from '../values/periods';
import { isAnythingOwed } from './balances';
import { entriesOn } from './daily-log';

export interface Reminder {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
}

// With six Mondays this stays under the 50 triggers that a phone keeps for one app.
const DAYS_AHEAD = 42;
// A trigger that is already past by the time it is handed over is an error.
const LEAST_NOTICE_MS = 5_000;

/**
 * Dated one-off reminders: repeating ones would drift when the clocks change and couldn't skip a day.
 * The soonest comes first, because Android's WorkManager times only the first 20 that it is given.
 */
export function planReminders(ledger: Ledger, now: Date): Reminder[] {
  const { notifyDailyLog, notifyPendingPayouts } = ledger.profile;
  const today = dayOf(now);
  const days = daysIn({ from: today, to: shiftDay(today, DAYS_AHEAD - 1) });
  const at = (day: Day, hour: number): number => toLocalDate(day).setHours(hour);

  const unlogged = notifyDailyLog ? days.filter((day) => entriesOn(ledger, day).length === 0) : [];
  const isOwed = notifyPendingPayouts && isAnythingOwed(ledger);
  const mondays = isOwed ? days.filter((day) => toLocalDate(day).getDay() === 1) : [];
  return [
    ...unlogged.map((day) => ({
      id: `daily-log-${day}`,
      at: at(day, 18),
      title: 'Log your day',
      body: 'Nothing is logged for today yet. Add your jobs and expenses.',
    })),
    ...mondays.map((day) => ({
      id: `pending-payouts-${day}`,
      at: at(day, 9),
      title: 'Commission is still owed',
      body: 'Some completed jobs are not paid yet. See which in Payouts.',
    })),
  ]
    .filter((reminder) => reminder.at > now.getTime() + LEAST_NOTICE_MS)
    .sort((a, b) => a.at - b.at);
}
