import { closingText } from '@tracker/core/documents/messages/closing-text';
import type { EditableOf } from '@tracker/core/records/collections';
import { jobDate, jobName, STATUS_LABELS, type Job } from '@tracker/core/records/job';
import { payOf } from '@tracker/core/rules/pay';
import { formatDay } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';

import { confirmCopied } from '@/components/offer-text';
import { toast } from '@/components/toast-messages';
import { shareText } from '@/services/share-text';
import { currentLedger } from '@/store/actions';
import { updateRecord } from '@/store/record-actions';

import { confirmDeletion } from '../forms/DeleteButton';

export function needsPrice({ total, flatPay }: Job): boolean {
  return total === 0 && flatPay === null;
}

export async function sendClosing(id: string, money: MoneyFormat): Promise<void> {
  const job = currentLedger().jobs.get(id);
  if (job) await shareText(closingText(job, money)).then(confirmCopied('Closing text'));
}

export async function completeJob(job: Job, money: MoneyFormat, edited?: EditableOf<'jobs'>): Promise<void> {
  await updateRecord('jobs', job, { ...edited, status: 'completed' });
  const undo = (): Promise<void> =>
    updateRecord('jobs', { ...job, status: 'completed' }, { status: job.status });
  toast(`Completed: ${money.format(payOf(edited ?? job).commissionAmount)} earned`, {
    action: undo,
    done: `Undone: ${STATUS_LABELS[job.status].toLowerCase()} again`,
  });
}

export function deletionMessage(job: Job): string {
  const which = `${jobName(job)}, ${formatDay(jobDate(job))}`;
  return `The job for ${which} is removed for good${job.status === 'completed' ? ', and its entries leave the Tracker' : ''}.`;
}

export function deleteJob(job: Job): Promise<boolean> {
  return confirmDeletion('jobs', job, deletionMessage(job));
}
