import type { CommissionBasis, EntryKind, JobStatus, PayoutStatus, Tab } from './records';

export const UNTYPED = 'Untyped';

export const STATUS_LABELS: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const BASIS_LABELS: Record<CommissionBasis, string> = { total: 'Total', profit: 'Profit' };

export const PAYOUT_LABELS: Record<PayoutStatus, string> = {
  none: 'Not earned yet',
  pending: 'Pending',
  paid: 'Paid',
};

export const KIND_LABELS: Record<EntryKind, string> = { income: 'Income', expense: 'Expense' };

export const TAB_LABELS: Record<Tab, string> = {
  dashboard: 'Dashboard',
  jobs: 'Jobs',
  tracker: 'Tracker',
  payouts: 'Payouts',
  settings: 'Settings',
};
