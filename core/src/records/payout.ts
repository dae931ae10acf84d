import { LIMITS } from '../values/limits';
import type { Cents } from '../values/money';
import { formatCount } from '../values/text';
import { ADJUSTMENT_FIELDS } from './adjustment';
import {
  cents,
  day,
  derived,
  distinct,
  fixed,
  formerly,
  group,
  id,
  list,
  nullable,
  required,
  signedCents,
  text,
  timestamp,
  type Field,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';

function paidIds(label: string, to: string, repeated: string): Field<string[], 'fixed'> {
  const tooMany = `One payout holds at most ${formatCount(LIMITS.jobsInPayout)} ${to}`;
  return fixed(distinct(list(label, id(label, to), LIMITS.jobsInPayout, tooMany), repeated));
}

export const PAYOUT_FIELDS = {
  id: derived(id('Payout ID')),
  paidDate: required(day('Paid on')),
  note: text('Note', LIMITS.note),
  jobIds: paidIds('Jobs', 'jobs', 'Lists a job twice'),
  /** The sum of its jobs' commissions. */
  amount: derived(cents('Amount')),
  companyId: fixed(nullable(id('Company', 'companies'))),
  adjustmentIds: paidIds('Adjustments', 'adjustments', 'Lists an adjustment twice'),
  /** What its jobs and adjustments come to. */
  expected: derived(formerly(cents('Expected'), 'amount')),
  /** What really arrived; below 0 if the technician paid the office. Null is as expected. */
  received: nullable(signedCents('Amount received')),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

const { kind, amount, label } = ADJUSTMENT_FIELDS;

/** Said at its creation, and not stored. */
export const PAYOUT_OPTIONS = {
  /** The `expected` that the user saw. */
  shownAmount: signedCents('Amount shown'),
  /** A difference that the user accepts. It is made with the payout, under the payout's own id. */
  adjustment: group('Accepted difference', { kind, amount, label }),
};

export type Payout = RecordFrom<typeof PAYOUT_FIELDS>;

export function receivedOf(payout: Payout): Cents {
  return payout.received ?? payout.expected;
}

/** What it leaves owing. */
export function shortfallOf(payout: Payout): Cents {
  return payout.expected - receivedOf(payout);
}
