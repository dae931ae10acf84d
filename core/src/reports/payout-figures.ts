import type { Ledger } from '../ledger/ledger';
import { jobDate, type Job } from '../records/job';
import type { Payout } from '../records/payout';
import { findAll } from '../rules/context';
import { commissionSum } from '../rules/payouts';
import { dayNumber, monthRange, weekRange, type Day, type DayRange, type Month } from '../values/days';
import { sumOf } from '../values/lists';
import { memoize } from '../values/memoize';
import type { Cents } from '../values/money';
import { compareText } from '../values/text';
import { overallFigures } from './job-figures';
import { oldestFirst } from './job-search';

export interface PendingWeek {
  range: DayRange;
  jobs: Job[];
  amount: Cents;
}

export interface PayoutFigures {
  pending: Cents;
  paid: Cents;
  /** Null when nothing is pending. */
  oldestPendingDays: number | null;
  /** Null until something is paid. */
  averageDaysToPay: number | null;
}

function payStateOf(jobs: readonly Job[]): { pending: Job[]; paidJobDays: number } {
  const pending: Job[] = [];
  const paidPerDay = new Map<Day, number>();
  for (const job of jobs) {
    if (job.payoutStatus === 'pending') pending.push(job);
    if (job.payoutStatus === 'paid') paidPerDay.set(jobDate(job), (paidPerDay.get(jobDate(job)) ?? 0) + 1);
  }
  return { pending, paidJobDays: sumOf(paidPerDay, ([day, count]) => dayNumber(day) * count) };
}

/** Oldest first. */
export const pendingJobs = memoize((jobs: Ledger['jobs']): readonly Job[] =>
  jobs
    .summaries(payStateOf)
    .flatMap((state) => state.pending)
    .sort(oldestFirst),
);

export function groupByWeek(oldestJobsFirst: readonly Job[]): PendingWeek[] {
  const weeks: Omit<PendingWeek, 'amount'>[] = [];
  for (const job of oldestJobsFirst) {
    const week = weeks[weeks.length - 1];
    if (week && jobDate(job) <= week.range.to) week.jobs.push(job);
    else weeks.push({ range: weekRange(jobDate(job)), jobs: [job] });
  }
  return weeks.map((week) => ({ ...week, amount: commissionSum(week.jobs) }));
}

export function payoutFigures(ledger: Ledger, today: Day): PayoutFigures {
  const pending = pendingJobs(ledger.jobs);
  const payouts = ledger.payouts.values();
  const paidJobs = sumOf(payouts, (payout) => payout.jobIds.length);
  // The sum of the waits is the sum of the pay days less the sum of the completion days.
  const daysWaited =
    sumOf(payouts, (payout) => dayNumber(payout.paidDate) * payout.jobIds.length) -
    sumOf(ledger.jobs.summaries(payStateOf), (state) => state.paidJobDays);
  return {
    pending: overallFigures(ledger).unpaid,
    paid: sumOf(payouts, (payout) => payout.amount),
    oldestPendingDays: pending[0] ? Math.max(0, dayNumber(today) - dayNumber(jobDate(pending[0]))) : null,
    averageDaysToPay: paidJobs > 0 ? Math.max(0, Math.round(daysWaited / paidJobs)) : null,
  };
}

export function paidInMonth(ledger: Ledger, month: Month): Cents {
  return sumOf(ledger.payouts.values(monthRange(month)), (payout) => payout.amount);
}

export function newestPayouts(ledger: Ledger, month?: Month): Payout[] {
  const payouts = ledger.payouts.values(month === undefined ? undefined : monthRange(month));
  return payouts.sort((a, b) => compareText(b.paidDate, a.paidDate) || compareText(b.createdAt, a.createdAt));
}

export function jobsOfPayout(ledger: Ledger, payout: Payout): Job[] {
  return findAll(ledger.jobs, payout.jobIds).sort(oldestFirst);
}
