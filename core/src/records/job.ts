import type { Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { keysOf } from '../values/objects';
import {
  cents,
  choice,
  count,
  day,
  derived,
  formerly,
  group,
  id,
  list,
  looseLink,
  nullable,
  rate,
  required,
  text,
  time,
  timestamp,
  withDefault,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';
import { BASIS_LABELS, COPIED_TERM_FIELDS, METHOD_LABELS } from './pay-terms';

export const STATUS_LABELS = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
export const PAYOUT_LABELS = { none: 'Not earned yet', pending: 'Unpaid', paid: 'Paid' };

export type JobStatus = keyof typeof STATUS_LABELS;
export type PayoutStatus = keyof typeof PAYOUT_LABELS;

export const JOB_STATUSES = keysOf(STATUS_LABELS);

export const PAYMENT_FIELDS = {
  method: required(choice('Also paid by', METHOD_LABELS)),
  amount: required(cents('Amount')),
};

export const JOB_FIELDS = {
  id: derived(id('Job ID')),
  client: required(text('Client', LIMITS.client)),
  address: text('Address', LIMITS.address),
  jobTypeId: looseLink('Job type', 'jobTypes'),
  status: choice('Status', STATUS_LABELS),
  scheduledDate: day('Scheduled date'),
  /** The technician's own calendar day, so neither travel nor a late sync moves the job. */
  completedDate: nullable(day('Completed on')),
  completedAt: derived(nullable(timestamp('Completed at'))),
  total: cents('Job total'),
  materialCost: cents('Material cost'),
  otherCost: cents('Other cost'),
  commissionBasis: choice('Commission basis', BASIS_LABELS),
  commissionRate: rate('Commission rate'),
  commissionAmount: derived(cents('Commission')),
  payoutStatus: derived(choice('Payout status', PAYOUT_LABELS)),
  payoutId: derived(nullable(id('Payout ID', 'payouts'))),
  notes: text('Notes', LIMITS.jobNotes),
  /** The office's job number. */
  ticket: text('Job number', LIMITS.ticket),
  phone: text('Phone', LIMITS.phone),
  scheduledTime: nullable(time('Time')),
  companyId: nullable(id('Company', 'companies')),
  ...COPIED_TERM_FIELDS,
  /** As typed, in place of the rate. It is part of the total. */
  tax: nullable(cents('Tax charged')),
  /** On top of the total, and all the technician's. */
  tip: cents('Tip'),
  /** Null is as the rest was paid, or else cash. */
  tipMethod: nullable(choice('Tip paid by', METHOD_LABELS)),
  /** From company stock. `materialCost` is what the technician paid for. */
  companyParts: cents('Company parts'),
  /** It covers the total, less `otherPayments`. */
  paymentMethod: nullable(choice('Paid by', METHOD_LABELS)),
  otherPayments: list(
    'Other payments',
    group('Payment', PAYMENT_FIELDS),
    LIMITS.otherPayments,
    `Use at most ${LIMITS.otherPayments} payments`,
  ),
  /** It replaces the computed commission. */
  flatPay: nullable(cents('Flat pay')),
  share: withDefault(rate('My share'), 100),
  taxAmount: derived(cents('Sales tax')),
  feeAmount: derived(cents('Payment fee')),
  cashKept: derived(cents('Cash kept')),
  /** What the company owes for it; below 0, the technician does. */
  dueAmount: derived(formerly(cents('Due'), 'commissionAmount')),
  createdAt: derived(timestamp('Created')),
  /** The last edit of the job itself; paying it or deleting its type doesn't count. */
  updatedAt: derived(timestamp('Updated')),
  /** Orders those edits across the account without trusting any device's clock. */
  revision: derived(count('Revision')),
  history: HISTORY_FIELD,
};

export type Job = RecordFrom<typeof JOB_FIELDS>;

/** The day that a job has in lists, filters and charts. */
export function jobDate(job: Job): Day {
  return job.completedDate ?? job.scheduledDate;
}

export function isOpen({ status }: Job): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

/** "#48213" */
export function ticketText(ticket: string): string {
  return ticket && `#${ticket.replace(/^#/, '')}`;
}

/** What tells a job from another for the same client: "#48213 · 5 Quay Rd". */
export function jobPlace({ ticket, address, client }: Pick<Job, 'ticket' | 'address' | 'client'>): string {
  return [ticketText(ticket), address !== client && address].filter(Boolean).join(' · ');
}

export function jobName(job: Job): string {
  return [job.client, jobPlace(job)].filter(Boolean).join(', ');
}
