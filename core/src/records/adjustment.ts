import { LIMITS } from '../values/limits';
import type { Cents } from '../values/money';
import { keysOf } from '../values/objects';
import {
  cents,
  choice,
  day,
  derived,
  id,
  looseLink,
  nullable,
  required,
  text,
  timestamp,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';

export const ADJUSTMENT_LABELS = {
  extra: 'Extra',
  deduction: 'Deduction',
  advance: 'Advance',
  handover: 'Cash handed in',
};
export type AdjustmentKind = keyof typeof ADJUSTMENT_LABELS;
export const ADJUSTMENT_KINDS = keysOf(ADJUSTMENT_LABELS);

export const ADJUSTMENT_FIELDS = {
  id: derived(id('Adjustment ID')),
  date: day('Date'),
  kind: required(choice('Kind', ADJUSTMENT_LABELS)),
  amount: required(cents('Amount')),
  label: text('Label', LIMITS.category),
  note: text('Note', LIMITS.note),
  companyId: nullable(id('Company', 'companies')),
  jobId: looseLink('Job', 'jobs'),
  payoutId: derived(nullable(id('Payout ID', 'payouts'))),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type Adjustment = RecordFrom<typeof ADJUSTMENT_FIELDS>;

export function adjustmentName({ label, kind }: Pick<Adjustment, 'label' | 'kind'>): string {
  return label || ADJUSTMENT_LABELS[kind];
}

/** What it adds to the amount that the company owes. */
export function dueOfAdjustment({ kind, amount }: Pick<Adjustment, 'kind' | 'amount'>): Cents {
  return kind === 'extra' || kind === 'handover' ? amount : 0 - amount;
}
