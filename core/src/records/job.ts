import type { Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { keysOf } from '../values/objects';
import {
  cents,
  choice,
  count,
  day,
  derived,
  id,
  nullable,
  percent,
  required,
  text,
  timestamp,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';

export const STATUS_LABELS = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
export const BASIS_LABELS = { total: 'Total', profit: 'Profit' };
export const PAYOUT_LABELS = { none: 'Not earned yet', pending: 'Pending', paid: 'Paid' };

export type JobStatus = keyof typeof STATUS_LABELS;
export type CommissionBasis = keyof typeof BASIS_LABELS;
export type PayoutStatus = keyof typeof PAYOUT_LABELS;

export const JOB_STATUSES = keysOf(STATUS_LABELS);
export const COMMISSION_BASES = keysOf(BASIS_LABELS);

export const JOB_FIELDS = {
  id: derived(id('Job ID')),
  client: required(text('Client', LIMITS.client)),
  address: text('Address', LIMITS.address),
  jobTypeId: nullable(id('Job type', 'jobTypes')),
  status: choice('Status', STATUS_LABELS),
  scheduledDate: day('Scheduled date'),
  /** The technician's own calendar day, so neither travel nor a late sync moves the job. */
  completedDate: nullable(day('Completed on')),
  completedAt: derived(nullable(timestamp('Completed at'))),
  total: cents('Job total'),
  materialCost: cents('Material cost'),
  otherCost: cents('Other cost'),
  commissionBasis: choice('Commission basis', BASIS_LABELS),
  commissionRate: percent('Commission rate'),
  commissionAmount: derived(cents('Commission')),
  payoutStatus: derived(choice('Payout status', PAYOUT_LABELS)),
  payoutId: derived(nullable(id('Payout ID', 'payouts'))),
  notes: text('Notes', LIMITS.jobNotes),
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
