import { changesOf, type Changes } from '../records/changes';
import { defaultsOf } from '../records/fields';
import { jobDate, type Job } from '../records/job';
import { PAYOUT_FIELDS, type Payout } from '../records/payout';
import { formatDay, type Day } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { patched } from '../values/objects';
import { conflict, invalid, notFound } from '../values/refusal';
import type { Command } from './commands';
import { findAll, nowOf, requireRecord, todayOf, type Action, type Records } from './context';

export function commissionSum(jobs: Iterable<Job>): Cents {
  return sumOf(jobs, (job) => job.commissionAmount);
}

export function createPayout(
  { id, body }: Command<'payout.create'>,
  records: Records,
  action: Action,
): Changes {
  requireNotFuture(body.paidDate, action);
  const jobs = findAll(records.jobs, body.jobIds);
  if (jobs.length < body.jobIds.length) throw notFound('job', 'jobIds');
  const unpayable = jobs.find((job) => job.payoutStatus !== 'pending');
  if (unpayable) {
    const reason = unpayable.payoutStatus === 'paid' ? 'is already paid' : 'is not completed';
    const name = `${unpayable.client} (${formatDay(jobDate(unpayable))})`;
    throw conflict('job_not_payable', `The job for ${name} ${reason}, so no payout was recorded`);
  }
  const blank: Payout = {
    ...defaultsOf(PAYOUT_FIELDS),
    id,
    amount: commissionSum(jobs),
    createdAt: nowOf(action),
  };
  return changesOf({
    payouts: [patched(blank, body)],
    jobs: jobs.map((job): Job => ({ ...job, payoutStatus: 'paid', payoutId: id })),
  });
}

export function updatePayout(
  { id, body }: Command<'payout.update'>,
  records: Records,
  action: Action,
): Changes {
  const payout = requireRecord(records, 'payouts', id);
  if (body.paidDate && body.paidDate !== payout.paidDate) requireNotFuture(body.paidDate, action);
  return changesOf({ payouts: [patched(payout, body)] });
}

export function deletePayout({ id }: Command<'payout.delete'>, records: Records): Changes {
  const { jobIds } = requireRecord(records, 'payouts', id);
  return changesOf({ jobs: findAll(records.jobs, jobIds).map(unpaid) }, { payouts: [id] });
}

export function revertJob({ id, body }: Command<'job.revertPayout'>, records: Records): Changes {
  const job = requireRecord(records, 'jobs', id);
  const payout = records.payouts.get(job.payoutId ?? '');
  if (!payout) throw conflict('job_not_paid', `The job for ${job.client} is not paid`);
  if (body.payoutId && body.payoutId !== payout.id) {
    throw conflict('job_paid_again', `The job for ${job.client} is now in another payout`);
  }
  const jobs = [unpaid(job)];
  const jobIds = payout.jobIds.filter((jobId) => jobId !== job.id);
  if (jobIds.length === 0) return changesOf({ jobs }, { payouts: [payout.id] });
  // A paid job's commission can't change, so the rest of the payout needn't be read.
  return changesOf({ jobs, payouts: [{ ...payout, jobIds, amount: payout.amount - job.commissionAmount }] });
}

function unpaid(job: Job): Job {
  return { ...job, payoutStatus: 'pending', payoutId: null };
}

function requireNotFuture(paidDate: Day, action: Action): void {
  if (paidDate > todayOf(action)) throw invalid({ paidDate: "Can't be in the future" });
}
