import type { CompanyId } from '../records/company';
import type { Payout } from '../records/payout';
import type { Cents } from '../values/money';
import type { BodyOf } from './commands';
import type { Records } from './context';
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
    // An amount that was typed stays a fact when a job is reverted.
    ...((received !== shownAmount || accepted !== 0) && { received }),
    ...(accepted !== 0 && { adjustment }),
  };
}

/** It follows from the company's last payout, so two devices that write off one sum make one record. */
export function writeOffId({ payouts, adjustments }: Records, last: Payout): string {
  let { id } = last;
  while (payouts.get(id) ?? adjustments.get(id)) {
    id = ((parseInt(id.slice(0, 8), 16) + 1) % 2 ** 32).toString(16).padStart(8, '0') + id.slice(8);
  }
  return id;
}

/** Someone on a plain percentage never pays the office. */
export function mayOweOffice(items: readonly Payable[]): boolean {
  return items.length === 0 || items.some((item) => dueOf(item) < 0);
}
