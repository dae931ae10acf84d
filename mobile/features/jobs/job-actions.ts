import type { Job } from '@tracker/core/records/job';
import { requireUnpaid } from '@tracker/core/rules/jobs';
import type { MoneyFormat } from '@tracker/core/values/money';

import { confirm } from '@/components/ConfirmDialog';
import { toast } from '@/components/toast-messages';
import { deleteRecord, updateRecord } from '@/store/actions';

export function isOpen(job: Job): boolean {
  return job.status === 'scheduled' || job.status === 'in_progress';
}

export async function completeJob(job: Job, money: MoneyFormat): Promise<void> {
  await updateRecord('jobs', job, { status: 'completed' });
  const undo = (): Promise<void> =>
    updateRecord('jobs', { ...job, status: 'completed' }, { status: job.status });
  toast(`Completed: ${money.format(job.commissionAmount)} earned`, undo);
}

/** Says whether the user went through with it. */
export async function deleteJob(job: Job): Promise<boolean> {
  // Refused before the question, rather than after the user has said yes.
  requireUnpaid(job);
  const entries = job.status === 'completed' ? ', and its entries leave the Tracker' : '';
  const isConfirmed = await confirm({
    title: 'Delete this job?',
    message: `The job for ${job.client} is removed for good${entries}.`,
    confirmLabel: 'Delete',
  });
  if (!isConfirmed) return false;
  await deleteRecord('jobs', job);
  toast('Job deleted');
  return true;
}
