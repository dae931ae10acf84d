import type { Ledger } from '../ledger/ledger';
import type { Adjustment } from '../records/adjustment';
import type { CompanyId } from '../records/company';
import { jobDate, jobName, type Job } from '../records/job';
import type { PaySchedule } from '../records/pay-terms';
import { receivedOf, type Payout } from '../records/payout';
import { findAll } from '../rules/context';
import { dueSum, isJob, type Payable } from '../rules/payouts';
import { dayNumber, monthRange, type Day, type DayRange, type Month } from '../values/days';
import { groupBy, sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import {
  balanceOf,
  newestPayoutFirst,
  oldestPayableFirst,
  owingIn,
  payableDate,
  pendingOf,
} from './balances';
import { companyFigures } from './job-figures';
import { payPeriodOf, type PayPeriod } from './pay-periods';

export interface PendingPeriod {
  period: PayPeriod;
  items: Payable[];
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

export function groupByPeriod(
  oldestItemsFirst: readonly Payable[],
  schedule: PaySchedule | null,
): PendingPeriod[] {
  const groups: Omit<PendingPeriod, 'amount'>[] = [];
  for (const item of oldestItemsFirst) {
    const last = groups[groups.length - 1];
    if (last && payableDate(item) <= last.period.to) last.items.push(item);
    else groups.push({ period: payPeriodOf(schedule, payableDate(item)), items: [item] });
  }
  return groups.map((one) => ({ ...one, amount: dueSum(one.items) }));
}

/** How many jobs of each day went into each payout. */
function paidDays(jobs: readonly Job[]): { payoutId: string | null; completed: number; count: number }[] {
  return [...groupBy(jobs, (job) => job.payoutId)].flatMap(([payoutId, paid]) =>
    [...groupBy(paid, jobDate)].map(([date, ofDay]) => ({
      payoutId,
      completed: dayNumber(date),
      count: ofDay.length,
    })),
  );
}

function payoutsOf(ledger: Ledger, companyId: CompanyId, range?: DayRange): Payout[] {
  return ledger.payouts.values(range).filter((payout) => payout.companyId === companyId);
}

export function payoutFigures(ledger: Ledger, companyId: CompanyId, today: Day): PayoutFigures {
  const oldest = pendingOf(ledger, companyId).find(isJob);
  const payouts = payoutsOf(ledger, companyId);
  const paidOn = new Map<string | null, number>(payouts.map(({ id, paidDate }) => [id, dayNumber(paidDate)]));
  // A job that was paid before it was completed wasn't waited for.
  const waits = ledger.jobs
    .summaries(paidDays)
    .flat()
    .map(({ payoutId, completed, count }) => ({
      count,
      days: (paidOn.get(payoutId) ?? -Infinity) - completed,
    }))
    .filter(({ days }) => days >= 0);
  return {
    pending: balanceOf(companyId, owingIn(ledger)).pendingCommission,
    paid: sumOf(payouts, (payout) => payout.amount),
    oldestPendingDays: oldest ? Math.max(0, dayNumber(today) - dayNumber(jobDate(oldest))) : null,
    averageDaysToPay:
      waits.length > 0
        ? Math.round(sumOf(waits, ({ days, count }) => days * count) / sumOf(waits, ({ count }) => count))
        : null,
  };
}

export function paidInMonth(ledger: Ledger, companyId: CompanyId, month: Month): Cents {
  return sumOf(payoutsOf(ledger, companyId, monthRange(month)), (payout) => payout.amount);
}

/** What reached the technician's hands, each part on its own date. */
export function moneyReceived(ledger: Ledger, companyId: CompanyId, range?: DayRange): Cents {
  const moved = ledger.adjustments
    .values(range)
    .filter((one) => one.companyId === companyId && (one.kind === 'advance' || one.kind === 'handover'));
  return (
    sumOf(payoutsOf(ledger, companyId, range), receivedOf) +
    companyFigures(ledger, companyId, range).cashKept -
    dueSum(moved)
  );
}

export function newestPayouts(ledger: Ledger, companyId: CompanyId, month?: Month): Payout[] {
  return payoutsOf(ledger, companyId, month === undefined ? undefined : monthRange(month)).sort(
    newestPayoutFirst,
  );
}

export function findPayables(
  ledger: Ledger,
  { jobIds = [], adjustmentIds = [] }: Partial<Payout>,
): Payable[] {
  return [...findAll(ledger.jobs, jobIds), ...findAll(ledger.adjustments, adjustmentIds)].sort(
    oldestPayableFirst,
  );
}

/** Empty for another company's job, whose customer this one mustn't learn of. */
export function linkedJobName({ jobs }: Ledger, { jobId, companyId }: Adjustment): string {
  const job = jobs.get(jobId ?? '');
  return job && job.companyId === companyId ? jobName(job) : '';
}

export function completedAfter(items: readonly Payable[], paidDate: Day): Job[] {
  return items.filter(isJob).filter((job) => jobDate(job) > paidDate);
}
