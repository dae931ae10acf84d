import type { Job } from '@tracker/core/records/job';
import type { Payout } from '@tracker/core/records/payout';
import { counted } from '@tracker/core/values/text';

import { confirm } from '@/components/ConfirmDialog';
import { toast } from '@/components/toast-messages';
import { deleteRecord, save } from '@/store/actions';

/** Reverts one job, or without one all of them. Says whether that was the end of the payout. */
export async function revert(payout: Payout, job?: Job): Promise<boolean> {
  const isLast = !job || payout.jobIds.length === 1;
  const what = job
    ? `The job for ${job.client}`
    : `Everything in it (${counted(payout.jobIds.length, 'job')})`;
  const isConfirmed = await confirm({
    title: job ? 'Revert this job?' : 'Revert this payout?',
    message: `${what} goes back to pending, and the payout is ${isLast ? 'deleted' : 'recalculated'}.`,
    confirmLabel: 'Revert',
  });
  if (!isConfirmed) return false;
  if (job) await save({ type: 'job.revertPayout', id: job.id, body: { payoutId: payout.id } });
  else await deleteRecord('payouts', payout);
  toast('Back to pending');
  return isLast;
}
