import type { Ledger } from '../ledger/ledger';
import { adjustmentName, type Adjustment } from '../records/adjustment';
import { countedAs, ENTRY_FIELDS, type Entry, type EntryKind } from '../records/entry';
import { defaultsOf } from '../records/fields';
import type { Job } from '../records/job';
import { entriesOfJob } from '../rules/job-entries';
import type { Day, DayRange } from '../values/days';
import { groupBy, sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { compareText, nameKey } from '../values/text';

export interface LogTotals {
  income: Cents;
  expense: Cents;
  net: Cents;
}

export interface LoggedDay {
  day: Day;
  /** Newest first. */
  entries: LogLine[];
  totals: LogTotals;
}

export interface CategoryTotal {
  kind: EntryKind;
  /** The spelling first met; others that differ in case or spacing are counted with it. */
  category: string;
  amount: Cents;
  count: number;
}

export interface EntryFilter {
  kind: EntryKind;
  category?: string;
}

type Log = Pick<Ledger, 'jobs' | 'entries' | 'adjustments'>;

/** An entry, or an adjustment shown as one. */
export type LogLine = Entry & { adjustmentId?: string };

/** An advance or cash handed in only moves money that was earned elsewhere. */
function linesOfAdjustment(adjustment: Adjustment): LogLine[] {
  const { id, date, amount, note, createdAt } = adjustment;
  if (adjustment.kind !== 'extra' && adjustment.kind !== 'deduction') return [];
  const kind = adjustment.kind === 'extra' ? 'income' : 'expense';
  return [
    {
      ...defaultsOf(ENTRY_FIELDS),
      id,
      date,
      kind,
      category: adjustmentName(adjustment),
      amount,
      note,
      createdAt,
      adjustmentId: id,
    },
  ];
}

export function logTotalsOf(items: Iterable<{ kind: EntryKind; amount: Cents }>): LogTotals {
  const sum = { income: 0, expense: 0 };
  for (const { kind, amount } of Array.from(items, countedAs)) sum[kind] += amount;
  return { ...sum, net: sum.income - sum.expense };
}

export function totalByCategory(items: Iterable<Entry | CategoryTotal>): CategoryTotal[] {
  const totals = new Map<string, CategoryTotal>();
  const bySpelling = { income: new Map<string, CategoryTotal>(), expense: new Map<string, CategoryTotal>() };
  for (const item of items) {
    const { kind, category, amount } = countedAs(item);
    let total = bySpelling[kind].get(category);
    if (!total) {
      const key = `${kind} ${nameKey(category)}`;
      total = totals.get(key) ?? { kind, category, amount: 0, count: 0 };
      totals.set(key, total);
      bySpelling[kind].set(category, total);
    }
    total.amount += amount;
    total.count += 'count' in item ? item.count : 1;
  }
  return [...totals.values()];
}

function jobCategories(jobs: readonly Job[]): CategoryTotal[] {
  return totalByCategory(jobs.flatMap(entriesOfJob));
}

function adjustmentCategories(adjustments: readonly Adjustment[]): CategoryTotal[] {
  return totalByCategory(adjustments.flatMap(linesOfAdjustment));
}

/** Income first, each kind from the largest down. */
export function categoryTotals({ jobs, entries, adjustments }: Log, range: DayRange): CategoryTotal[] {
  const oldestFirst = [
    ...adjustments.summaries(adjustmentCategories, range),
    ...entries.summaries(totalByCategory, range),
    ...jobs.summaries(jobCategories, range),
  ].reverse();
  return totalByCategory(oldestFirst.flat()).sort(
    (a, b) => compareText(b.kind, a.kind) || b.amount - a.amount,
  );
}

function entriesIn({ jobs, entries, adjustments }: Log, range: DayRange): LogLine[] {
  return [
    ...jobs.values(range).flatMap(entriesOfJob),
    ...entries.values(range),
    ...adjustments.values(range).flatMap(linesOfAdjustment),
  ];
}

function distanceOf(entries: readonly Entry[]): number {
  return sumOf(entries, (entry) => entry.distance);
}

/** In metres. */
export function distanceIn({ entries }: Log, range: DayRange): number {
  return sumOf(entries.summaries(distanceOf, range), (metres) => metres);
}

export function logTotalsIn(log: Log, range: DayRange): LogTotals {
  return logTotalsOf(categoryTotals(log, range));
}

/** The days of the range that have an entry, newest first. */
export function loggedDays(log: Log, range: DayRange, filter?: EntryFilter): LoggedDay[] {
  const category = filter?.category === undefined ? undefined : nameKey(filter.category);
  const passes = (entry: Entry): boolean =>
    countedAs(entry).kind === filter?.kind &&
    (category === undefined || nameKey(entry.category) === category);
  const entries = entriesIn(log, range).filter((entry) => !filter || passes(entry));
  return [...groupBy(entries, (entry) => entry.date)]
    .sort(([a], [b]) => compareText(b, a))
    .map(([day, ofDay]) => ({
      day,
      entries: ofDay.sort((a, b) => compareText(b.createdAt, a.createdAt)),
      totals: logTotalsOf(ofDay),
    }));
}

export function entriesOn(log: Log, day: Day): Entry[] {
  return entriesIn(log, { from: day, to: day });
}
