import type { CompanyId } from '../records/company';
import type { Cents } from '../values/money';
import type { BodyOf } from './commands';
import { dueOf, dueSum, isJob, type Payable } from './payouts';

export interface Payday {
  companyId: CompanyId;
  items: readonly Payable[];
  /** What earlier payouts were short by. The payday asks for this too. */
  carried: Cents;
  received: Cents;
  /** With a label, even an empty one, the difference is accepted as an adjustment. Without, it is carried. */
  acceptAs?: string;
}

/** What to send for a payday as the user saw it. */
export function paydayBody({
  companyId,
  items,
  carried,
  received,
  acceptAs,
}: Payday): Omit<BodyOf<'payout.create'>, 'paidDate'> {
  const accepted = acceptAs === undefined ? 0 : received - dueSum(items) - carried;
  const shownAmount = dueSum(items) + accepted;
  const adjustment = {
    kind: accepted < 0 ? 'deduction' : 'extra',
    amount: Math.abs(accepted),
    label: acceptAs ?? '',
  } as const;
  return {
    companyId,
    jobIds: items.filter(isJob).map(({ id }) => id),
    adjustmentIds: items.filter((item) => !isJob(item)).map(({ id }) => id),
    shownAmount,
    ...(received !== shownAmount && { received }),
    ...(accepted !== 0 && { adjustment }),
  };
}

/** Someone on a plain percentage never pays the office. */
export function mayOweOffice(items: readonly Payable[]): boolean {
  return items.length === 0 || items.some((item) => dueOf(item) < 0);
}
