import { LIMITS } from '../values/limits';
import { keysOf } from '../values/objects';
import {
  cents,
  choice,
  day,
  derived,
  flag,
  id,
  metres,
  nullable,
  required,
  text,
  timestamp,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';

export const KIND_LABELS = { income: 'Income', expense: 'Expense' };
export type EntryKind = keyof typeof KIND_LABELS;
export const ENTRY_KINDS = keysOf(KIND_LABELS);

export const ENTRY_FIELDS = {
  id: derived(id('Entry ID')),
  date: day('Date'),
  kind: required(choice('Kind', KIND_LABELS)),
  category: required(text('Category', LIMITS.category)),
  amount: required(cents('Amount')),
  note: text('Note', LIMITS.note),
  /** Income that gives back an expense of its category. */
  isRefund: flag('Refund'),
  distance: metres('Distance', LIMITS.distance),
  source: derived(choice('Source', { manual: 'Manual', job: 'From job' })),
  jobId: derived(nullable(id('Job ID', 'jobs'))),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type Entry = RecordFrom<typeof ENTRY_FIELDS>;

/** A refund comes off its category's expense, and is no income. */
export function countedAs<T extends Pick<Entry, 'kind' | 'amount'> & { isRefund?: boolean }>(entry: T): T {
  return entry.isRefund ? { ...entry, kind: 'expense', amount: 0 - entry.amount, isRefund: false } : entry;
}
