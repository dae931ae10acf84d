import { changesOf, type Changes } from '../changes';
import type { Command } from '../commands';
import { formatDay, type Day } from '../days';
import { sumOf } from '../money';
import { jobDate, type Cents, type Job, type Payout } from '../records';
import { conflict, invalid, notFound } from '../refusal';
import { nowOf, patched, requireNewId, todayOf, type Action, type Facts } from './facts';
import { requireJob } from './jobs';

export function commissionSum(jobs: Iterable<Job>): Cents {
  return sumOf(jobs, (job) => job.commissionAmount);
}

export function createPayout({ id, body }: Command<'payout.create'>, facts: Facts, action: Action): Changes {
  requireNewId(facts.payout);
  requireNotFuture(body.paidDate, action);
  if (facts.jobs.length < body.jobIds.length) throw notFound('job', 'jobIds');
  const unpayable = facts.jobs.find((job) => job.payoutStatus !== 'pending');
  if (unpayable) {
    const reason = unpayable.payoutStatus === 'paid' ? 'is already paid' : 'is not completed';
    const name = `${unpayable.client} (${formatDay(jobDate(unpayable))})`;
    throw conflict('job_not_payable', `The job for ${name} ${reason}, so no payout was recorded`);
  }
  const payout: Payout = {
    id,
    paidDate: body.paidDate,
    jobIds: body.jobIds,
    amount: commissionSum(facts.jobs),
    note: body.note ?? '',
    createdAt: nowOf(action),
  };
  const jobs = facts.jobs.map((job): Job => ({ ...job, payoutStatus: 'paid', payoutId: id }));
  return changesOf({ payouts: [payout], jobs });
}

export function updatePayout({ body }: Command<'payout.update'>, facts: Facts, action: Action): Changes {
  const payout = requirePayout(facts);
  if (body.paidDate && body.paidDate !== payout.paidDate) requireNotFuture(body.paidDate, action);
  return changesOf({ payouts: [patched(payout, body)] });
}

export function deletePayout(facts: Facts): Changes {
  return changesOf({ jobs: facts.jobs.map(unpaid) }, { payouts: [requirePayout(facts).id] });
}

export function revertJob({ body }: Command<'job.revertPayout'>, facts: Facts): Changes {
  const job = requireJob(facts);
  const { payout } = facts;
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

function requirePayout({ payout }: Facts): Payout {
  if (!payout) throw notFound('payout');
  return payout;
}

function requireNotFuture(paidDate: Day, action: Action): void {
  if (paidDate > todayOf(action)) throw invalid({ paidDate: "Can't be in the future" });
}
