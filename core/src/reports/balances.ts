import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { jobDate } from '../records/job';
import { shortfallOf, type Payout } from '../records/payout';
import { commissionSum, dueSum, isJob, type Payable } from '../rules/payouts';
import type { Day } from '../values/days';
import { sumOf } from '../values/lists';
import { memoize } from '../values/memoize';
import type { Cents } from '../values/money';
import { compareText } from '../values/text';
import { companyIds } from './by-name';

export interface Balance {
  companyId: CompanyId;
  pendingCommission: Cents;
  /** What the pending jobs and adjustments come to. */
  pendingDue: Cents;
  /** What earlier payouts were short by. */
  carried: Cents;
  /** What the company owes; below 0, the technician does. */
  balance: Cents;
}

export interface Owing {
  /** Completed jobs and adjustments that are in no payout. */
  pending: readonly Payable[];
  payouts: readonly Payout[];
}

export function balanceOf(companyId: CompanyId, { pending, payouts }: Owing): Balance {
  const own = pending.filter((item) => item.companyId === companyId);
  const pendingDue = dueSum(own);
  const carried = sumOf(payouts, (payout) => (payout.companyId === companyId ? shortfallOf(payout) : 0));
  return {
    companyId,
    pendingCommission: commissionSum(own.filter(isJob)),
    pendingDue,
    carried,
    balance: pendingDue + carried,
  };
}

export function payableDate(item: Payable): Day {
  return isJob(item) ? jobDate(item) : item.date;
}

export function oldestPayableFirst(a: Payable, b: Payable): number {
  const rank = (item: Payable): number => (isJob(item) ? item.revision : Number.MAX_SAFE_INTEGER);
  return compareText(payableDate(a), payableDate(b)) || rank(a) - rank(b);
}

export function isPending(item: Payable): boolean {
  return isJob(item) ? item.payoutStatus === 'pending' : item.payoutId === null;
}

const onlyPending = (items: readonly Payable[]): Payable[] => items.filter(isPending);

/** Oldest first. */
export const owingIn = memoize((ledger: Ledger): Owing => ({
  pending: [...ledger.jobs.summaries(onlyPending), ...ledger.adjustments.summaries(onlyPending)]
    .flat()
    .sort(oldestPayableFirst),
  payouts: ledger.payouts.values(),
}));

/** The main company first. */
export function balancesIn(ledger: Ledger): Balance[] {
  return companyIds(ledger).map((companyId) => balanceOf(companyId, owingIn(ledger)));
}

export function isAnythingOwed(ledger: Ledger): boolean {
  return owingIn(ledger).pending.some(isJob) || balancesIn(ledger).some(({ balance }) => balance > 0);
}

export function pendingOf(ledger: Ledger, companyId: CompanyId): Payable[] {
  return owingIn(ledger).pending.filter((item) => item.companyId === companyId);
}

export function newestPayoutFirst(a: Payout, b: Payout): number {
  return (
    compareText(b.paidDate, a.paidDate) || compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id)
  );
}

export function carriedBefore(ledger: Ledger, payout: Payout): Cents {
  const earlier = owingIn(ledger).payouts.filter((other) => newestPayoutFirst(payout, other) < 0);
  return balanceOf(payout.companyId, { pending: [], payouts: earlier }).carried;
}
