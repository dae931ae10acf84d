import type { Job } from '@tracker/core/records/job';
import type { Payout } from '@tracker/core/records/payout';
import type { BodyOf } from '@tracker/core/rules/commands';
import { isEmptyPayout, withoutJob } from '@tracker/core/rules/payouts';
import { counted } from '@tracker/core/values/text';

import { confirm } from '@/components/ConfirmDialog';
import { toast } from '@/components/toast-messages';
import { currentLedger } from '@/store/actions';
import { deleteRecord, save } from '@/store/record-actions';

export async function recordPayout(
  id: string,
  body: BodyOf<'payout.create'>,
  confirmation: string,
): Promise<void> {
  await save({ type: 'payout.create', id, body });
  const payout = currentLedger().payouts.get(id);
  toast(confirmation, payout && { action: () => deleteRecord('payouts', payout), done: 'Payout undone' });
}

/** Reverts one job, or without one the whole payout. */
export async function confirmRevert(payout: Payout, job?: Job): Promise<void> {
  const what = job
    ? `The job for ${job.client}`
    : `Everything in it (${counted(payout.jobIds.length, 'job')})`;
  const isDeleted = !job || isEmptyPayout(withoutJob(payout, job));
  const received = isDeleted ? ' So is the amount received.' : ' The amount received stays.';
  const isConfirmed = await confirm({
    title: job ? 'Revert this job?' : 'Revert this payout?',
    message: `${what} goes back to pending, and the payout is ${isDeleted ? 'deleted' : 'recalculated'}.${payout.received === null ? '' : received}`,
    confirmLabel: 'Revert',
  });
  if (!isConfirmed) return;
  if (job) await save({ type: 'job.revertPayout', id: job.id, body: { payoutId: payout.id } });
  else await deleteRecord('payouts', payout);
  toast('Back to pending');
}
