import type { PaySchedule } from '../records/pay-terms';
import {
  dayNumber,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  weekRange,
  type Day,
  type DayRange,
  type Month,
} from '../values/days';

export interface PayPeriod extends DayRange {
  /** Null without a schedule. */
  payday: Day | null;
}

function rangeOf({ every, startDate }: PaySchedule, day: Day): DayRange {
  if (every === 'half_month') {
    const { from, to } = monthRange(monthOf(day));
    return day <= shiftDay(from, 14) ? { from, to: shiftDay(from, 14) } : { from: shiftDay(from, 15), to };
  }
  if (every === 'month') {
    // A period that starts on the 31st starts on the last day of a shorter month.
    const startIn = (month: Month): Day =>
      [month + startDate.slice(7), monthRange(month).to].sort()[0] as Day;
    const month = shiftMonth(monthOf(day), day < startIn(monthOf(day)) ? -1 : 0);
    return { from: startIn(month), to: shiftDay(startIn(shiftMonth(month, 1)), -1) };
  }
  const length = every === 'week' ? 7 : 14;
  const from = shiftDay(startDate, Math.floor((dayNumber(day) - dayNumber(startDate)) / length) * length);
  return { from, to: shiftDay(from, length - 1) };
}

/** The period that holds the day. Its payday is counted from its last day. */
export function payPeriodOf(schedule: PaySchedule | null, day: Day): PayPeriod {
  if (!schedule) return { ...weekRange(day), payday: null };
  const range = rangeOf(schedule, day);
  return { ...range, payday: shiftDay(range.to, schedule.daysUntilPaid) };
}

/** The end of the last period whose payday is over. */
export function lastPaidDay(schedule: PaySchedule | null, today: Day): Day {
  return shiftDay(payPeriodOf(schedule, shiftDay(today, -(schedule?.daysUntilPaid ?? 0))).from, -1);
}
