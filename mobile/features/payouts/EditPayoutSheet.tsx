import { receivedOf, type Payout } from '@tracker/core/records/payout';
import { mayOweOffice } from '@tracker/core/rules/payday';
import type { Payable } from '@tracker/core/rules/payouts';
import { useMemo, type ReactNode } from 'react';

import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { updateRecord } from '@/store/record-actions';

import { ChangedMeanwhile } from '../forms/ChangedMeanwhile';
import { useSubmit, useTextForm } from '../forms/use-form';
import { PayoutFields, payoutSchema, ReceivedFields, receivedTexts } from './PayoutFields';
import { PayoutFooter } from './PayoutFooter';

interface EditPayoutSheetProps {
  payout: Payout;
  items: readonly Payable[];
  onClose(): void;
}

export function EditPayoutSheet({ payout, items, onClose }: EditPayoutSheetProps): ReactNode {
  const money = useMoney();
  const schema = useMemo(() => payoutSchema(money), [money]);
  const form = useTextForm(schema, {
    ...receivedTexts(receivedOf(payout), money),
    paidDate: payout.paidDate,
    note: payout.note,
  });
  const submit = useSubmit(form, async ({ received, ...edited }) => {
    const corrected = received !== receivedOf(payout) && {
      received: received === payout.expected && items.length > 0 ? null : received,
    };
    await updateRecord('payouts', payout, { ...edited, ...corrected });
    onClose();
    toast('Payout saved');
  });
  return (
    <Sheet
      title="Edit payout"
      holdsTyping
      onClose={onClose}
      footer={
        <PayoutFooter {...{ form, items }} savedDate={payout.paidDate} label="Save" onSubmit={submit} />
      }
    >
      <ChangedMeanwhile form={form} of="payouts" record={payout} />
      <ReceivedFields
        form={form}
        isEitherWay={mayOweOffice(items)}
        hint="A difference from what was expected is carried to the next payday."
      />
      <PayoutFields form={form} />
    </Sheet>
  );
}
