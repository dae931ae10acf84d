/** The rules of pay in exact fractions, written apart from the code that they check. */
import type { Pay, PayInput } from '../src/rules/pay';

type Fraction = readonly [numerator: bigint, denominator: bigint];

const whole = (amount: number): Fraction => [BigInt(amount), 1n];
const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d + c * b, b * d];
const minus = (left: Fraction, [c, d]: Fraction): Fraction => plus(left, [-c, d]);
const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
const over = (left: Fraction, [c, d]: Fraction): Fraction => times(left, [d, c]);

/** From its digits, so that no float takes part. */
function percentOf(percentage: number): Fraction {
  const [units = '', decimals = ''] = String(percentage).split('.');
  return [BigInt(units + decimals), 100n * 10n ** BigInt(decimals.length)];
}

function nearest([a, b]: Fraction): number {
  return a < 0n ? 0 : Number(a / b) + ((a % b) * 2n >= b ? 1 : 0);
}

export function exactPay(job: PayInput): Pay {
  const paid: Record<string, number> = { cash: 0, card: 0, check: 0, other: 0, unknown: 0 };
  const add = (method: string | null, amount: number): number =>
    (paid[method ?? 'unknown'] = (paid[method ?? 'unknown'] ?? 0) + amount);
  add(job.paymentMethod, job.total);
  for (const { method, amount } of job.otherPayments) {
    add(method, amount);
    add(job.paymentMethod, -amount);
  }
  const tipMethod = job.tipMethod || job.paymentMethod || 'cash';
  const cashKept = (job.keepsCash ? (paid.cash ?? 0) : 0) + (tipMethod === 'cash' ? job.tip : 0);
  add(tipMethod, job.tip);

  const taxAmount =
    job.tax ?? job.total - nearest(over(whole(job.total), plus(whole(1), percentOf(job.taxRate))));
  const fee = Object.entries(job.feeRates)
    .map(([method, rate]) => times(whole(paid[method] ?? 0), percentOf(rate)))
    .reduce(plus);
  const costs = job.commissionBasis === 'total' ? 0 : job.materialCost + job.companyParts + job.otherCost;
  const base = minus(whole(job.total - taxAmount - costs), fee);
  const commissionAmount =
    job.flatPay ?? nearest(times(times(base, percentOf(job.commissionRate)), percentOf(job.share)));
  const dueAmount = commissionAmount + job.tip + (job.materialsReimbursed ? job.materialCost : 0) - cashKept;
  return { taxAmount, feeAmount: nearest(fee), commissionAmount, cashKept, dueAmount };
}
