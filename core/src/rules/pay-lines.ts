import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';
import { deductedCosts, reimbursementOf, type Pay, type PayInput } from './pay';

/** In the order that they are worked out. */
export const PAY_LINE_LABELS = {
  total: 'Job total',
  tax: 'Sales tax',
  fee: 'Payment fee',
  materialCost: 'Material cost',
  companyParts: 'Company parts',
  otherCost: 'Other cost',
  base: 'Commission base',
  commission: 'Commission',
  tip: 'Tip',
  reimbursement: 'Parts paid back',
  cashKept: 'Cash kept',
  due: 'Due',
};
export type PayLineName = keyof typeof PAY_LINE_LABELS;

/** Signed amounts. The lines from `total` add up to `base`, and those from `commission` to `due`. */
export function payLines(job: PayInput & Pay): Record<PayLineName, Cents> {
  const costs = { materialCost: 0, companyParts: 0, otherCost: 0 };
  for (const name of deductedCosts(job)) costs[name] -= job[name];
  const above = { total: job.total, tax: 0 - job.taxAmount, fee: 0 - job.feeAmount, ...costs };
  return {
    ...above,
    base: sumOf(Object.values(above), (amount) => amount),
    commission: job.commissionAmount,
    tip: job.tip,
    reimbursement: reimbursementOf(job),
    cashKept: 0 - job.cashKept,
    due: job.dueAmount,
  };
}
