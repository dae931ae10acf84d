import { dayNumber, yearOf, type Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { isDayFirst } from '../values/region';
import { fold } from '../values/text';
import type { Cell } from './sheets';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W*/;
const TIME = /(?:t|[\s,]+(?:at )?)\d{1,2}(?::\d\d| ?[ap]m).*$/;
const TWO_NUMBERS = /^(\d\d?)[-/. ]+(\d\d?)(?:[-/. ]+(?:\d{4}|\d\d)?)?$/;
const LONGEST = 60;
// A spreadsheet counts days from 1899-12-30. These are 1970-01-01, and the years 1995 to 2064.
const SERIAL = { epoch: 25_569, least: 35_000, most: 60_000 };
// A date with no year may be this far ahead, as a scheduled job is.
const DAYS_AHEAD = 14;

const datePart = (cell: Cell): string =>
  fold(String(cell).slice(0, LONGEST)).replace(WEEKDAY, '').replace(TIME, '');
const dayAt = (days: number): Day => new Date(days * 86_400_000).toISOString().slice(0, 10);

export function regionOrder(locale: string): DateOrder {
  return isDayFirst(locale) ? 'dayFirst' : 'monthFirst';
}

/** The order that a column's own dates prove, or else one of them that reads either way. */
export function findOrder(cells: readonly Cell[]): { order?: DateOrder; doubtful?: Cell } {
  const proofs = { monthFirst: 0, dayFirst: 0 };
  let doubtful: Cell | undefined;
  for (const cell of new Set(cells)) {
    const [, first = 0, second = 0] = TWO_NUMBERS.exec(datePart(cell))?.map(Number) ?? [];
    if (first > 12 !== second > 12) proofs[first > 12 ? 'dayFirst' : 'monthFirst'] += 1;
    else if (first !== second && first <= 12) doubtful ??= cell;
  }
  if (proofs.dayFirst === proofs.monthFirst) return { doubtful };
  const order = proofs.dayFirst > proofs.monthFirst ? 'dayFirst' : 'monthFirst';
  return proofs.dayFirst && proofs.monthFirst ? { order, doubtful } : { order };
}

function partsOf(text: string, order: DateOrder): (string | undefined)[] {
  const parts = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? []).filter(
    (part) => !/^(st|nd|rd|th|of)$/.test(part),
  );
  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  const [a, b, c] = parts.filter((part) => part !== word);
  if (parts.length > 3) return [];
  if (!word) return a?.length === 4 ? [a, b, c] : order === 'dayFirst' ? [c, b, a] : [c, a, b];
  const month = String(MONTHS.findIndex((name) => name.startsWith(word)) + 1);
  return a?.length === 4 ? [a, month, b] : [b, month, a];
}

export function lacksYear(cell: Cell): boolean {
  const [year, month, date] = partsOf(datePart(cell), 'dayFirst');
  return typeof cell === 'string' && !year && !!month && !!date;
}

/** The day as written, whatever time or zone follows. Without a year it is the latest such day, less `yearsBack`. */
export function readDay(cell: Cell, order: DateOrder, today: Day, yearsBack: number = 0): Day | undefined {
  const serial = Math.floor(Number(cell));
  if (serial >= SERIAL.least && serial <= SERIAL.most) return dayAt(serial - SERIAL.epoch);
  const [year, month, date] = partsOf(datePart(cell), order);
  if (!month || !date || (typeof cell === 'number' && !year)) return undefined;
  const inYear = (full: string | number): Day => `${full}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const thisYear = yearOf(today);
  const day = year
    ? inYear(year.length === 2 ? (year < '70' ? '20' : '19') + year : year)
    : inYear(thisYear - yearsBack - Number(dayNumber(inYear(thisYear)) > dayNumber(today) + DAYS_AHEAD));
  const isPossible = /^\d{4}-\d\d-\d\d$/.test(day) && day >= LIMITS.firstDay && day <= LIMITS.lastDay;
  return isPossible && dayAt(dayNumber(day)) === day ? day : undefined;
}
