/** For a sheet that starts from a payout that didn't sync. */
import type { Ledger } from '@tracker/core/ledger/ledger';
import { adjustmentName } from '@tracker/core/records/adjustment';
import { isPending } from '@tracker/core/reports/balances';
import { findPayables } from '@tracker/core/reports/payout-figures';
import type { BodyOf } from '@tracker/core/rules/commands';
import { isJob, type Payable } from '@tracker/core/rules/payouts';
import type { MoneyFormat } from '@tracker/core/values/money';
import { counted, formatCount } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';

import { receivedTexts, type PayoutValues } from './PayoutFields';
import type { Selection } from './use-selection';

const MOST_NAMED = 5;

export function typedInRefused(
  { paidDate, note = '', received, shownAmount, adjustment }: BodyOf<'payout.create'>,
  money: MoneyFormat,
): Partial<PayoutValues & { label: string }> {
  const amount = received ?? (adjustment && shownAmount);
  return {
    paidDate,
    note,
    label: adjustment?.label ?? '',
    ...(amount !== undefined && receivedTexts(amount, money)),
  };
}

function whyLeftOut(item: Payable): string {
  const reason = item.payoutId ? 'already paid' : isPending(item) ? 'not selected' : 'not completed';
  return `${isJob(item) ? item.client : adjustmentName(item)} is ${reason}.`;
}

export function LeftOutNotice({
  ledger,
  body,
  selection,
}: {
  ledger: Ledger;
  body: BodyOf<'payout.create'>;
  selection: Selection;
}): ReactNode {
  const found = findPayables(ledger, body);
  const deleted = (body.jobIds?.length ?? 0) + (body.adjustmentIds?.length ?? 0) - found.length;
  const leftOut = found.filter((item) => !selection.has(item));
  const reasons = [
    ...leftOut.slice(0, MOST_NAMED).map(whyLeftOut),
    ...(deleted > 0 ? [`${counted(deleted, 'was', 'were')} deleted.`] : []),
  ];
  return (
    reasons.length > 0 && (
      <Notice
        signal="waiting"
        message={`This leaves out ${formatCount(leftOut.length + deleted)} that you had marked paid.`}
        detail={reasons.join(' ')}
      />
    )
  );
}
