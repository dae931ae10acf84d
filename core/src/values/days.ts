import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `YYYY-MM-DD`. It has no time zone. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** An instant with the actor's own offset, such as `2026-01-31T21:30:00-08:00`. */
export type Moment = string;
/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;

function partsOf(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))];
}

/** Local noon of that day, an hour that no clock change skips or repeats. */
export function toLocalDate(day: Day): Date {
  return new Date(...partsOf(day), 12);
}

export function dayOf(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** `HH:MM`, on a day with no clock change. */
export function toLocalTime(time: string): Date {
  return new Date(2001, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function timeOf(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function formatTime(time: string): string {
  return lightFormat(toLocalTime(time), 'h:mm a');
}

export function momentOf(date: Date): Moment {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

/** Days since 1970-01-01; the difference of two is the days between them. */
export function dayNumber(day: Day): number {
  return Date.UTC(...partsOf(day)) / MS_PER_DAY;
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(toLocalDate(day), days));
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(dayOf(addMonths(toLocalDate(`${month}-01`), months)));
}

/** Monday to Sunday. */
export function weekRange(day: Day): DayRange {
  const from = dayOf(startOfISOWeek(toLocalDate(day)));
  return { from, to: shiftDay(from, 6) };
}

export function monthRange(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: dayOf(endOfMonth(toLocalDate(from))) };
}

export function yearRange(year: number): DayRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** The `count` months that end with `last`, oldest first. */
export function monthsThrough(last: Month, count: number): Month[] {
  return Array.from({ length: count }, (_, index) => shiftMonth(last, index - count + 1));
}

export function isInRange(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

/** `pattern` is a date-fns one. */
export function formatDay(day: Day, pattern: string = 'MMM d, yyyy'): string {
  return format(toLocalDate(day), pattern);
}

export function formatMonth(month: Month, pattern: string = 'MMMM yyyy'): string {
  return formatDay(`${month}-01`, pattern);
}

/** "Today", "Yesterday", "Mon, Mar 2", and with its year in any other year. */
export function describeDay(day: Day, today: Day): string {
  const daysAhead = dayNumber(day) - dayNumber(today);
  if (daysAhead === 0) return 'Today';
  if (daysAhead === -1) return 'Yesterday';
  if (daysAhead === 1) return 'Tomorrow';
  return formatDay(day, isSameYear(day, today) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** "Mar 2 – 8", "Mar 30 – Apr 5", and with years outside this one. */
export function describeRange({ from, to }: DayRange, today: Day): string {
  if (!isSameYear(from, to)) return `${formatDay(from)} – ${formatDay(to)}`;
  const year = isSameYear(to, today) ? '' : formatDay(to, ', yyyy');
  if (from === to) return formatDay(from, 'MMM d') + year;
  return `${formatDay(from, 'MMM d')} – ${formatDay(to, monthOf(from) === monthOf(to) ? 'd' : 'MMM d')}${year}`;
}

function isSameYear(a: Day, b: Day): boolean {
  return a.slice(0, 4) === b.slice(0, 4);
}
