/** A job's pay in words, so that someone with a calculator can follow it. */
import { JOB_FIELDS } from '../records/job';
import { PAYMENT_METHODS } from '../records/pay-terms';
import { cutOf, paidBy, type Pay, type PayInput } from '../rules/pay';
import { PAY_LINE_LABELS, payLines, type PayLineName } from '../rules/pay-lines';
import type { Cents, MoneyFormat } from '../values/money';
import { keysOf } from '../values/objects';

export interface ExplainedLine {
  name: PayLineName;
  label: string;
  amount: Cents;
}

export function owedLabel(amount: Cents): string {
  return amount < 0 ? 'You owe' : 'Owed to you';
}

/** "35%", "35% × 50% share", "Flat pay" */
export function cutText(job: PayInput, money: MoneyFormat): string {
  if (job.flatPay !== null) return JOB_FIELDS.flatPay.label;
  return `${money.rateText(job.commissionRate)}%${job.share === 100 ? '' : ` × ${money.rateText(job.share)}% share`}`;
}

function howOf(job: PayInput & Pay, base: Cents, money: MoneyFormat): Partial<Record<PayLineName, string>> {
  const fees = PAYMENT_METHODS.filter((method) => job.feeRates[method] * paidBy(job, method) > 0).map(
    (method) => `${money.rateText(job.feeRates[method])}% of ${money.format(paidBy(job, method))}`,
  );
  const hangsOnRounding = job.flatPay === null && cutOf(job, base) !== job.commissionAmount;
  return {
    tax: job.tax === null ? `${money.rateText(job.taxRate)}% included` : undefined,
    fee: fees.join(' + '),
    commission: cutText(job, money) + (hangsOnRounding ? ', with the fee unrounded' : ''),
  };
}

/** Only the lines that apply. */
export function explainPay(job: PayInput & Pay, money: MoneyFormat): ExplainedLine[] {
  const lines = payLines(job);
  const how = howOf(job, lines.base, money);
  const applies = (name: PayLineName): boolean => {
    if (name === 'base') return job.flatPay === null && lines.base !== lines.total;
    return lines[name] !== 0 || ['total', 'commission', 'due'].includes(name);
  };
  return keysOf(PAY_LINE_LABELS)
    .filter(applies)
    .map((name) => ({
      name,
      label: PAY_LINE_LABELS[name] + (how[name] ? ` (${how[name]})` : ''),
      amount: lines[name],
    }));
}

/** "($500.00 − $100.00) × 10% = $40.00" */
export function commissionSentence(job: PayInput & Pay, money: MoneyFormat): string {
  if (job.flatPay !== null) return `Flat pay of ${money.format(job.flatPay)}`;
  const { total, tax, fee, materialCost, companyParts, otherCost, base, commission } = payLines(job);
  if (base < 0)
    return `Costs are ${money.format(-base)} more than the total, so there is no profit to take commission from.`;
  const taken = [tax, fee, materialCost, companyParts, otherCost].filter(Boolean).map(Math.abs);
  const sum = [total, ...taken].map(money.format).join(' − ');
  return `${taken.length > 0 ? `(${sum})` : sum} × ${cutText(job, money)} = ${money.format(commission)}`;
}
