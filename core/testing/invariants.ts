import isEqual from 'fast-deep-equal';

import type { Adjustment, AdjustmentKind } from '../src/records/adjustment';
import type { RecordLists } from '../src/records/changes';
import type { CompanyId } from '../src/records/company';
import type { Job } from '../src/records/job';
import { balanceOf, isPending } from '../src/reports/balances';
import { sumOf } from '../src/values/lists';
import { keysOf, pick } from '../src/values/objects';
import { exactPay } from './exact-pay';

function kindSum(adjustments: Adjustment[], signs: Partial<Record<AdjustmentKind, number>>): number {
  return sumOf(adjustments, ({ kind, amount }) => amount * (signs[kind] ?? 0));
}

/** Commission, tips, parts paid back and extras, less deductions. */
export function earnedFrom({ jobs, adjustments }: RecordLists, companyId: CompanyId): number {
  const completed = jobs.filter((job) => job.companyId === companyId && job.status === 'completed');
  return (
    sumOf(
      completed,
      (job) => job.commissionAmount + job.tip + (job.materialsReimbursed ? job.materialCost : 0),
    ) +
    kindSum(
      adjustments.filter((one) => one.companyId === companyId),
      { extra: 1, deduction: -1 },
    )
  );
}

/** Everything that is wrong with an account's records. Worked out apart from the rules, to check them. */
export function brokenInvariants(records: RecordLists): string[] {
  const { companies, jobTypes, jobs, entries, adjustments, payouts } = records;
  const broken: string[] = [];
  const check = (holds: boolean, what: string): void => {
    if (!holds) broken.push(what);
  };
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const logged = new Map<string | null, string[]>();
  for (const { jobId, kind, category, amount, date } of entries) {
    if (jobId) logged.set(jobId, [...(logged.get(jobId) ?? []), `${kind} ${category} ${amount} ${date}`]);
    check(jobId === null || jobsById.has(jobId), `an entry outlived job ${jobId}`);
  }

  for (const job of jobs) {
    const isCompleted = job.status === 'completed';
    const exact = exactPay(job);
    const due = [
      ...(isCompleted && job.materialCost > 0 ? [`expense Materials ${job.materialCost}`] : []),
      ...(isCompleted ? [`income Commission ${job.commissionAmount}`] : []),
      ...(isCompleted && job.materialsReimbursed && job.materialCost > 0
        ? [`income Reimbursement ${job.materialCost}`]
        : []),
      ...(isCompleted && job.tip > 0 ? [`income Tip ${job.tip}`] : []),
    ].map((line) => `${line} ${job.completedDate}`);
    check(isEqual(pick(job, keysOf(exact)), exact), `job ${job.id} has the wrong pay`);
    check(String(logged.get(job.id)?.sort() ?? []) === String(due), `job ${job.id} has the wrong entries`);
    check(isCompleted === (job.payoutStatus !== 'none'), `job ${job.id} has the wrong payout status`);
    check(isCompleted === (job.completedDate !== null), `job ${job.id} has the wrong completion date`);
    check((job.payoutStatus === 'paid') === (job.payoutId !== null), `job ${job.id} has the wrong payout`);
    check(!job.jobTypeId || jobTypes.some(({ id }) => id === job.jobTypeId), `job ${job.id} lost its type`);
  }

  const commission = (some: Job[]): number => some.reduce((sum, job) => sum + job.commissionAmount, 0);
  for (const payout of payouts) {
    const held = jobs.filter((job) => job.payoutId === payout.id);
    const heldIds = held.map((job) => job.id).sort();
    const adjusted = adjustments.filter((adjustment) => adjustment.payoutId === payout.id);
    const expected =
      sumOf(held, (job) => job.dueAmount) +
      kindSum(adjusted, { extra: 1, handover: 1, deduction: -1, advance: -1 });
    check(payout.expected === expected, `payout ${payout.id} expects the wrong amount`);
    check(
      String(adjusted.map(({ id }) => id).sort()) === String([...payout.adjustmentIds].sort()),
      `payout ${payout.id} lists the wrong adjustments`,
    );
    check(
      [...held, ...adjusted].every(({ companyId }) => companyId === payout.companyId),
      `payout ${payout.id} mixes companies`,
    );
    check(held.length + adjusted.length > 0 || payout.received !== null, `payout ${payout.id} is empty`);
    check(String(heldIds) === String([...payout.jobIds].sort()), `payout ${payout.id} lists the wrong jobs`);
    check(payout.amount === commission(held), `payout ${payout.id} is not the sum of its jobs`);
  }

  for (const { id, jobId, payoutId } of adjustments) {
    check(!jobId || jobsById.has(jobId), `adjustment ${id} lost its job`);
    check(!payoutId || payouts.some((payout) => payout.id === payoutId), `adjustment ${id} lost its payout`);
  }
  for (const companyId of new Set([...jobs, ...adjustments, ...payouts].map((record) => record.companyId))) {
    const own = <T extends { companyId: CompanyId }>(some: T[]): T[] =>
      some.filter((one) => one.companyId === companyId);
    const { balance } = balanceOf(companyId, {
      pending: [...jobs, ...adjustments].filter(isPending),
      payouts,
    });
    const received =
      sumOf(own(payouts), (payout) => payout.received ?? payout.expected) +
      sumOf(own(jobs), (job) => (job.completedDate ? job.cashKept : 0)) +
      kindSum(own(adjustments), { advance: 1, handover: -1 });
    check(
      !companyId || companies.some(({ id }) => id === companyId),
      `company ${companyId} is gone from under its records`,
    );
    check(
      received + balance === earnedFrom(records, companyId),
      `the books of company ${companyId} don't balance`,
    );
  }

  const earned = commission(jobs.filter((job) => job.status === 'completed'));
  const pending = commission(jobs.filter((job) => job.payoutStatus === 'pending'));
  const paid = payouts.reduce((sum, payout) => sum + payout.amount, 0);
  check(earned === pending + paid, `earned ${earned} is not pending ${pending} plus paid ${paid}`);
  return broken;
}
