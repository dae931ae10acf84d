import { isInRange, monthOf, type Day, type DayRange } from './days';
import type { Ledger } from './ledger';
import type { Cents, Entry, EntryKind, Job } from './records';
import { entriesOfJob } from './rules/job-entries';
import { remembered, type Bucket, type Shelf } from './shelf';
import { compareText, nameKey } from './text';

export interface Balance {
  income: Cents;
  expense: Cents;
  net: Cents;
}

export interface LoggedDay {
  day: Day;
  /** Newest first. */
  entries: Entry[];
  balance: Balance;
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

type Log = Pick<Ledger, 'jobs' | 'entries'>;

function byDay(entries: Iterable<Entry>): Map<Day, Entry[]> {
  const days = new Map<Day, Entry[]>();
  for (const entry of entries) {
    const known = days.get(entry.date);
    if (known) known.push(entry);
    else days.set(entry.date, [entry]);
  }
  return days;
}

const jobEntriesByDay = remembered((jobs: Bucket<Job>) => byDay([...jobs.values()].flatMap(entriesOfJob)));
const manualEntriesByDay = remembered((entries: Bucket<Entry>) => byDay(entries.values()));

/** Runs of entries that share a day. Each run is kept until its month changes, and so are its sums. */
function runsIn(log: Log, range: DayRange): [Day, Entry[]][] {
  const within = <T>(shelf: Shelf<T>): Bucket<T>[] =>
    [...shelf].flatMap(([month, bucket]) =>
      month >= monthOf(range.from) && month <= monthOf(range.to) ? [bucket] : [],
    );
  return [...within(log.jobs).map(jobEntriesByDay), ...within(log.entries).map(manualEntriesByDay)]
    .flatMap((days) => [...days])
    .filter(([day]) => isInRange(day, range));
}

export function balanceOf(items: Iterable<{ kind: EntryKind; amount: Cents }>): Balance {
  const sum = { income: 0, expense: 0 };
  for (const { kind, amount } of items) sum[kind] += amount;
  return { ...sum, net: sum.income - sum.expense };
}

export function totalByCategory(items: Iterable<Entry | CategoryTotal>): CategoryTotal[] {
  const totals = new Map<string, CategoryTotal>();
  const bySpelling = { income: new Map<string, CategoryTotal>(), expense: new Map<string, CategoryTotal>() };
  for (const item of items) {
    const { kind, category } = item;
    let total = bySpelling[kind].get(category);
    if (!total) {
      const key = `${kind} ${nameKey(category)}`;
      total = totals.get(key) ?? { kind, category, amount: 0, count: 0 };
      totals.set(key, total);
      bySpelling[kind].set(category, total);
    }
    total.amount += item.amount;
    total.count += 'count' in item ? item.count : 1;
  }
  return [...totals.values()];
}

const categoriesOfRun = remembered((entries: Entry[]) => totalByCategory(entries));

/** Income first, each kind from the largest down. */
export function categoryTotals(log: Log, range: DayRange): CategoryTotal[] {
  return totalByCategory(runsIn(log, range).flatMap(([, entries]) => categoriesOfRun(entries))).sort(
    (a, b) => compareText(b.kind, a.kind) || b.amount - a.amount,
  );
}

export function balanceIn(log: Log, range: DayRange): Balance {
  return balanceOf(categoryTotals(log, range));
}

/** The days of the range that have an entry, newest first. */
export function loggedDays(log: Log, range: DayRange, filter?: EntryFilter): LoggedDay[] {
  const category = filter?.category === undefined ? undefined : nameKey(filter.category);
  const passes = (entry: Entry): boolean =>
    entry.kind === filter?.kind && (category === undefined || nameKey(entry.category) === category);
  const entries = runsIn(log, range).flatMap(([, run]) => (filter ? run.filter(passes) : run));
  return [...byDay(entries)]
    .sort(([a], [b]) => compareText(b, a))
    .map(([day, ofDay]) => ({
      day,
      entries: ofDay.sort((a, b) => compareText(b.createdAt, a.createdAt)),
      balance: balanceOf(ofDay),
    }));
}

export function entriesOn(log: Log, day: Day): Entry[] {
  return runsIn(log, { from: day, to: day }).flatMap(([, entries]) => entries);
}
