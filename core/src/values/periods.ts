import {
  dayNumber,
  monthOf,
  monthRange,
  monthsThrough,
  shiftDay,
  shiftMonth,
  weekRange,
  yearOf,
  yearRange,
} from './days';
import type { Day, DayRange } from './days';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const BARS = { day: 7, week: 8, month: 6 };

export function periodOf(unit: PeriodUnit, day: Day): DayRange {
  if (unit === 'day') return { from: day, to: day };
  if (unit === 'year') return yearRange(yearOf(day));
  return unit === 'week' ? weekRange(day) : monthRange(monthOf(day));
}

/** The period that many steps from the one that holds `day`. */
export function stepPeriod(unit: PeriodUnit, day: Day, steps: number): DayRange {
  if (unit === 'year') return yearRange(yearOf(day) + steps);
  if (unit === 'month') return monthRange(shiftMonth(monthOf(day), steps));
  return periodOf(unit, shiftDay(day, unit === 'week' ? steps * 7 : steps));
}

/**
 * The periods that the chart draws: the days of the week, eight weeks, six months or the year's twelve.
 * Weeks and months come in pages counted from today, so that tapping a bar doesn't move it from under the finger.
 */
export function chartPeriods(unit: PeriodUnit, day: Day, today: Day): DayRange[] {
  if (unit === 'year') return monthsThrough(`${yearOf(day)}-12`, 12).map(monthRange);
  const bars = BARS[unit];
  const last =
    unit === 'day'
      ? weekRange(day).to
      : stepPeriod(unit, today, Math.ceil(stepsBetween(unit, today, day) / bars) * bars).from;
  return Array.from({ length: bars }, (_, index) => stepPeriod(unit, last, index - bars + 1));
}

/** What to set against what: a period in progress so far, and as many days of the one before. */
export function comparedRanges(
  unit: PeriodUnit,
  period: DayRange,
  today: Day,
): [now: DayRange, before: DayRange] {
  const before = stepPeriod(unit, period.from, -1);
  if (today < period.from || today > period.to) return [period, before];
  const to = shiftDay(before.from, dayNumber(today) - dayNumber(period.from));
  return [{ from: period.from, to: today }, to < before.to ? { from: before.from, to } : before];
}

export function daysIn(range: DayRange): Day[] {
  const length = dayNumber(range.to) - dayNumber(range.from) + 1;
  return Array.from({ length }, (_, index) => shiftDay(range.from, index));
}

function stepsBetween(unit: 'week' | 'month', from: Day, to: Day): number {
  const position = (day: Day): number =>
    unit === 'week'
      ? dayNumber(weekRange(day).from) / 7
      : Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return Math.round(position(to) - position(from));
}
