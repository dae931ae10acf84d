/** What a job pays. Every step is in exact integers, and each result is rounded once, half up. */
import type { Job } from '../records/job';
import type { PaymentMethod } from '../records/pay-terms';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { fromKeys, keysOf } from '../values/objects';

export const PAY_INPUTS = [
  'total',
  'materialCost',
  'otherCost',
  'commissionBasis',
  'commissionRate',
  'taxRate',
  'tax',
  'feeRates',
  'keepsCash',
  'materialsReimbursed',
  'tip',
  'tipMethod',
  'companyParts',
  'paymentMethod',
  'otherPayments',
  'flatPay',
  'share',
] as const;

export type PayInput = Pick<Job, (typeof PAY_INPUTS)[number]>;
export type Pay = Pick<Job, 'taxAmount' | 'feeAmount' | 'commissionAmount' | 'cashKept' | 'dueAmount'>;
export type Payment = Job['otherPayments'][number];

/** A rate in hundredths of a percent is a fraction of this. */
const WHOLE = 10_000;

function hundredths(percentage: number): number {
  return Math.round(percentage * 100);
}

function roundedRatio(factors: readonly number[], divisor: number): Cents {
  const product = factors.reduce((result, factor) => result * BigInt(factor), BigInt(2));
  return Number((product + BigInt(divisor)) / BigInt(2 * divisor));
}

/** How the total was paid, as far as the job says. */
export function paymentsOf({ total, paymentMethod, otherPayments }: PayInput): Payment[] {
  const rest = total - sumOf(otherPayments, ({ amount }) => amount);
  return paymentMethod ? [{ method: paymentMethod, amount: rest }, ...otherPayments] : otherPayments;
}

export function tipPaymentOf({ tip, tipMethod, paymentMethod }: PayInput): Payment {
  return { method: tipMethod ?? paymentMethod ?? 'cash', amount: tip };
}

/** Tax and tip included. */
export function paidBy(job: PayInput, method: PaymentMethod): Cents {
  return sumOf([...paymentsOf(job), tipPaymentOf(job)], (payment) =>
    payment.method === method ? payment.amount : 0,
  );
}

/** In ten-thousandths of a cent. */
function exactFee(job: PayInput): number {
  return sumOf(
    [...paymentsOf(job), tipPaymentOf(job)],
    ({ method, amount }) => amount * hundredths(job.feeRates[method]),
  );
}

/** The costs that come off before the rate is applied. */
export function deductedCosts(job: PayInput): readonly ('materialCost' | 'companyParts' | 'otherCost')[] {
  return job.commissionBasis === 'profit' ? ['materialCost', 'companyParts', 'otherCost'] : [];
}

/** The rate and share of an amount, less a fee in ten-thousandths of a cent. */
export function cutOf(job: PayInput, amount: Cents, fee: number = 0): Cents {
  const base = Math.max(amount * WHOLE - fee, 0);
  return roundedRatio([base, hundredths(job.commissionRate), hundredths(job.share)], WHOLE ** 3);
}

export function reimbursementOf(job: PayInput): Cents {
  return job.materialsReimbursed ? job.materialCost : 0;
}

export function payOf(job: PayInput): Pay {
  const beforeTax = roundedRatio([job.total, 100_000], 100_000 + Math.round(job.taxRate * 1_000));
  const taxAmount = job.tax ?? job.total - beforeTax;
  const fee = exactFee(job);
  const costs = sumOf(deductedCosts(job), (name) => job[name]);
  const commissionAmount = job.flatPay ?? cutOf(job, job.total - taxAmount - costs, fee);
  const cashTip = tipPaymentOf(job).method === 'cash' ? job.tip : 0;
  const cashKept = job.keepsCash ? paidBy(job, 'cash') : cashTip;
  const dueAmount = commissionAmount + job.tip + reimbursementOf(job) - cashKept;
  return { taxAmount, feeAmount: roundedRatio([fee], WHOLE), commissionAmount, cashKept, dueAmount };
}

export function revenueOf(job: PayInput & Pay): Cents {
  return job.total - job.taxAmount;
}

export function costOf(job: PayInput & Pay): Cents {
  return job.materialCost + job.otherCost + job.companyParts + job.feeAmount;
}

export function profitOf(job: PayInput & Pay): Cents {
  return revenueOf(job) - costOf(job);
}

/** The complaint about each amount that can't be part of this total. */
export function payComplaints({ total, tax, otherPayments }: PayInput): Record<string, string> {
  const tooLarge = { tax: tax ?? 0, otherPayments: sumOf(otherPayments, ({ amount }) => amount) };
  return fromKeys(
    keysOf(tooLarge).filter((name) => tooLarge[name] > total),
    () => "Can't be more than the job total",
  );
}

export function isSamePay(a: Pay, b: Pay): boolean {
  return a.commissionAmount === b.commissionAmount && a.dueAmount === b.dueAmount;
}
