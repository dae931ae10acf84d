import type { Day } from './days';

/** A whole number of hundredths of the account's currency. */
export type Cents = number;
/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

export const JOB_STATUSES = ['scheduled', 'in_progress', 'completed', 'cancelled'] as const;
export const COMMISSION_BASES = ['total', 'profit'] as const;
export const PAYOUT_STATUSES = ['none', 'pending', 'paid'] as const;
export const ENTRY_KINDS = ['income', 'expense'] as const;
export const TABS = ['dashboard', 'jobs', 'tracker', 'payouts', 'settings'] as const;
export const COLLECTIONS = ['jobTypes', 'jobs', 'entries', 'payouts'] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];
export type CommissionBasis = (typeof COMMISSION_BASES)[number];
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type Tab = (typeof TABS)[number];
export type Collection = (typeof COLLECTIONS)[number];

export interface Profile {
  uid: string;
  name: string;
  businessName: string | null;
  email: string;
  defaultRate: number;
  defaultBasis: CommissionBasis;
  currency: string;
  navOrder: Tab[];
  hiddenTabs: Tab[];
  notifyPendingPayouts: boolean;
  notifyDailyLog: boolean;
  createdAt: Timestamp;
}

export interface JobType {
  id: string;
  name: string;
  /** Null leaves the choice to the profile's default. */
  commissionRate: number | null;
  commissionBasis: CommissionBasis | null;
  createdAt: Timestamp;
}

export interface Job {
  id: string;
  client: string;
  address: string;
  jobTypeId: string | null;
  status: JobStatus;
  scheduledDate: Day;
  /** The technician's own calendar day, so neither travel nor a late sync moves the job. */
  completedDate: Day | null;
  completedAt: Timestamp | null;
  total: Cents;
  materialCost: Cents;
  otherCost: Cents;
  commissionBasis: CommissionBasis;
  commissionRate: number;
  commissionAmount: Cents;
  payoutStatus: PayoutStatus;
  payoutId: string | null;
  notes: string;
  createdAt: Timestamp;
  /** The last edit of the job itself; paying it or deleting its type doesn't count. */
  updatedAt: Timestamp;
  /** Orders those edits across the account without trusting any device's clock. */
  revision: number;
}

export interface Entry {
  id: string;
  date: Day;
  kind: EntryKind;
  category: string;
  amount: Cents;
  note: string;
  source: 'manual' | 'job';
  jobId: string | null;
  createdAt: Timestamp;
}

export interface Payout {
  id: string;
  paidDate: Day;
  jobIds: string[];
  amount: Cents;
  note: string;
  createdAt: Timestamp;
}

export interface RecordOf {
  jobTypes: JobType;
  jobs: Job;
  entries: Entry;
  payouts: Payout;
}

/** The day that a job has in lists, filters and charts. */
export function jobDate(job: Job): Day {
  return job.completedDate ?? job.scheduledDate;
}
