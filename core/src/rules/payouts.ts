import { adjustmentName, dueOfAdjustment, type Adjustment } from '../records/adjustment';
import { changesOf, type Changes } from '../records/changes';
import type { CompanyId } from '../records/company';
import { defaultsOf } from '../records/fields';
import { jobDate, type Job } from '../records/job';
import { PAYOUT_FIELDS, type Payout } from '../records/payout';
import { formatDay, type Day } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { patched } from '../values/objects';
import { conflict, invalid } from '../values/refusal';
import { createAdjustment } from './adjustments';
import type { Command } from './commands';
import {
  findAll,
  nowOf,
  requireNewId,
  requireRecord,
  requireReferences,
  todayOf,
  type Action,
  type Records,
} from './context';

/** What a payout can hold. */
export type Payable = Job | Adjustment;

export function isJob(item: Payable): item is Job {
  return 'client' in item;
}

export function dueOf(item: Payable): Cents {
  return isJob(item) ? item.dueAmount : dueOfAdjustment(item);
}

export function dueSum(items: Iterable<Payable>): Cents {
  return sumOf(items, dueOf);
}

export function commissionSum(jobs: Iterable<Job>): Cents {
  return sumOf(jobs, (job) => job.commissionAmount);
}

function requirePendingJobs(records: Records, ids: readonly string[]): Job[] {
  const jobs = ids.map((id) => requireRecord(records, 'jobs', id, 'jobIds'));
  const unpayable = jobs.find((job) => job.payoutStatus !== 'pending');
  if (!unpayable) return jobs;
  const reason = unpayable.payoutStatus === 'paid' ? 'is already paid' : 'is not completed';
  const name = `${unpayable.client} (${formatDay(jobDate(unpayable))})`;
  throw conflict('job_not_payable', `The job for ${name} ${reason}, so no payout was recorded`);
}

function requirePendingAdjustments(records: Records, ids: readonly string[]): Adjustment[] {
  const adjustments = ids.map((id) => requireRecord(records, 'adjustments', id, 'adjustmentIds'));
  const paid = adjustments.find((adjustment) => adjustment.payoutId);
  if (!paid) return adjustments;
  const name = `“${adjustmentName(paid)}” (${formatDay(paid.date)})`;
  throw conflict('adjustment_not_payable', `${name} is already paid, so no payout was recorded`);
}

function requireOneCompany(items: readonly Payable[], named: CompanyId | undefined): CompanyId {
  const ids = new Set([...items.map((item) => item.companyId), ...(named === undefined ? [] : [named])]);
  if (ids.size > 1) throw conflict('mixed_companies', 'A payout holds the work of one company');
  return [...ids][0] ?? null;
}

export function createPayout(
  { id, body }: Command<'payout.create'>,
  records: Records,
  action: Action,
): Changes {
  const { jobIds = [], adjustmentIds = [], shownAmount, adjustment, ...input } = body;
  if (jobIds.length + adjustmentIds.length === 0 && !adjustment && typeof body.received !== 'number') {
    throw invalid({ jobIds: 'Select at least one job' });
  }
  requireNotFuture(body.paidDate, action);
  requireReferences(records, 'payouts', input);
  const jobs = requirePendingJobs(records, jobIds);
  const adjustments = requirePendingAdjustments(
    records,
    adjustmentIds.filter((other) => !adjustment || other !== id),
  );
  const companyId = requireOneCompany([...jobs, ...adjustments], body.companyId);
  if (adjustment) {
    requireNewId(records, 'adjustments', id);
    const accepted = {
      type: 'adjustment.create',
      id,
      body: { ...adjustment, date: body.paidDate, companyId },
    } as const;
    adjustments.push(...createAdjustment(accepted, records, action).adjustments);
  }

  const expected = dueSum([...jobs, ...adjustments]);
  const payout: Payout = {
    ...patched(defaultsOf(PAYOUT_FIELDS), input),
    id,
    companyId,
    jobIds,
    adjustmentIds: adjustments.map((one) => one.id),
    amount: commissionSum(jobs),
    expected,
    // Another device may have changed a job since. The user got what they saw.
    received: body.received ?? (shownAmount === undefined || shownAmount === expected ? null : shownAmount),
    createdAt: nowOf(action),
  };
  return changesOf({
    payouts: [payout],
    jobs: jobs.map((job): Job => ({ ...job, payoutStatus: 'paid', payoutId: id })),
    adjustments: adjustments.map((one) => ({ ...one, payoutId: id })),
  });
}

export function updatePayout(
  { id, body }: Command<'payout.update'>,
  records: Records,
  action: Action,
): Changes {
  const payout = requireRecord(records, 'payouts', id);
  if (body.paidDate && body.paidDate !== payout.paidDate) requireNotFuture(body.paidDate, action);
  const edited = patched(payout, body);
  if (isEmptyPayout(edited)) throw invalid({ received: 'A payout with no jobs needs an amount' });
  return changesOf({ payouts: [edited] });
}

/** An adjustment that was made with the payout goes with it. */
export function deletePayout({ id }: Command<'payout.delete'>, records: Records): Changes {
  const { jobIds, adjustmentIds } = requireRecord(records, 'payouts', id);
  const kept = findAll(
    records.adjustments,
    adjustmentIds.filter((other) => other !== id),
  );
  return changesOf(
    {
      jobs: findAll(records.jobs, jobIds).map(unpaid),
      adjustments: kept.map((one) => ({ ...one, payoutId: null })),
    },
    { payouts: [id], adjustments: adjustmentIds.filter((other) => other === id) },
  );
}

/** Whether it would record nothing. Money that was received is a fact, even with no job left to it. */
export function isEmptyPayout({
  jobIds,
  adjustmentIds,
  received,
}: Pick<Payout, 'jobIds' | 'adjustmentIds' | 'received'>): boolean {
  return jobIds.length + adjustmentIds.length === 0 && received === null;
}

export function withoutJob(payout: Payout, job: Job): Payout {
  // A paid job's pay can't change, so the rest of the payout needn't be read.
  return {
    ...payout,
    jobIds: payout.jobIds.filter((id) => id !== job.id),
    amount: payout.amount - job.commissionAmount,
    expected: payout.expected - job.dueAmount,
  };
}

export function revertJob({ id, body }: Command<'job.revertPayout'>, records: Records): Changes {
  const job = requireRecord(records, 'jobs', id);
  const payout = records.payouts.get(job.payoutId ?? '');
  if (!payout) throw conflict('job_not_paid', `The job for ${job.client} is not paid`);
  if (body.payoutId && body.payoutId !== payout.id) {
    throw conflict('job_paid_again', `The job for ${job.client} is now in another payout`);
  }
  const [jobs, rest] = [[unpaid(job)], withoutJob(payout, job)];
  return isEmptyPayout(rest)
    ? changesOf({ jobs }, { payouts: [rest.id] })
    : changesOf({ jobs, payouts: [rest] });
}

function unpaid(job: Job): Job {
  return { ...job, payoutStatus: 'pending', payoutId: null };
}

function requireNotFuture(paidDate: Day, action: Action): void {
  if (paidDate > todayOf(action)) throw invalid({ paidDate: "Can't be in the future" });
}
