import { dayNumber, weekRange, type Day, type DayRange, type Month } from './days';
import { oldestFirst } from './job-search';
import type { Ledger } from './ledger';
import { sumOf } from './money';
import { jobDate, type Cents, type Job, type Payout } from './records';
import { commissionSum } from './rules/payouts';
import { bucketOf, findAllOnShelf, listShelf, remembered, type Bucket, type Shelf } from './shelf';
import { compareText } from './text';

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

export const payStateOfBucket = remembered((bucket: Bucket<Job>) => {
  const pending: Job[] = [];
  const paidPerDay = new Map<Day, number>();
  for (const job of bucket.values()) {
    if (job.payoutStatus === 'pending') pending.push(job);
    if (job.payoutStatus === 'paid') paidPerDay.set(jobDate(job), (paidPerDay.get(jobDate(job)) ?? 0) + 1);
  }
  return { pending, paidJobDays: sumOf(paidPerDay, ([day, count]) => dayNumber(day) * count) };
});

/** Oldest first. */
export const pendingJobs = remembered((jobs: Shelf<Job>): readonly Job[] =>
  [...jobs.values()].flatMap((bucket) => payStateOfBucket(bucket).pending).sort(oldestFirst),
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
  const payouts = listShelf(ledger.payouts);
  const paidJobs = sumOf(payouts, (payout) => payout.jobIds.length);
  // The sum of the waits is the sum of the pay days less the sum of the completion days.
  const daysWaited =
    sumOf(payouts, (payout) => dayNumber(payout.paidDate) * payout.jobIds.length) -
    sumOf(ledger.jobs.values(), (bucket) => payStateOfBucket(bucket).paidJobDays);
  return {
    pending: commissionSum(pending),
    paid: sumOf(payouts, (payout) => payout.amount),
    oldestPendingDays: pending[0] ? Math.max(0, dayNumber(today) - dayNumber(jobDate(pending[0]))) : null,
    averageDaysToPay: paidJobs > 0 ? Math.max(0, Math.round(daysWaited / paidJobs)) : null,
  };
}

export function paidInMonth(ledger: Ledger, month: Month): Cents {
  return sumOf(bucketOf(ledger.payouts, month).values(), (payout) => payout.amount);
}

export function newestPayouts(ledger: Ledger, month?: Month): Payout[] {
  const payouts = month ? [...bucketOf(ledger.payouts, month).values()] : listShelf(ledger.payouts);
  return payouts.sort((a, b) => compareText(b.paidDate, a.paidDate) || compareText(b.createdAt, a.createdAt));
}

export function jobsOfPayout(ledger: Ledger, payout: Payout): Job[] {
  return findAllOnShelf(ledger.jobs, payout.jobIds).sort(oldestFirst);
}
