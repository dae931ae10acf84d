import { jobDate, jobPlace, STATUS_LABELS, type Job } from '@tracker/core/records/job';
import { formatDay } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';

import { toast } from '@/components/toast-messages';
import { updateRecord } from '@/store/record-actions';

import { confirmDeletion } from '../forms/DeleteButton';

export async function completeJob(job: Job, money: MoneyFormat): Promise<void> {
  await updateRecord('jobs', job, { status: 'completed' });
  const undo = (): Promise<void> =>
    updateRecord('jobs', { ...job, status: 'completed' }, { status: job.status });
  toast(`Completed: ${money.format(job.commissionAmount)} earned`, {
    action: undo,
    done: `Undone: ${STATUS_LABELS[job.status].toLowerCase()} again`,
  });
}

export function deletionMessage(job: Job): string {
  const which = [job.client, jobPlace(job), formatDay(jobDate(job))].filter(Boolean).join(', ');
  return `The job for ${which} is removed for good${job.status === 'completed' ? ', and its entries leave the Tracker' : ''}.`;
}

export function deleteJob(job: Job): Promise<boolean> {
  return confirmDeletion('jobs', job, deletionMessage(job));
}
