import type { Payout } from '@tracker/core/records/payout';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { updateRecord } from '@/store/actions';

import { ChangedMeanwhile } from '../forms/ChangedMeanwhile';
import { FormError } from '../forms/fields';
import { useSubmit } from '../forms/use-form';
import { useRecordForm } from '../forms/use-record-form';
import { PAYOUT_FORM_FIELDS, PayoutFields } from './PayoutFields';

export function EditPayoutSheet({ payout, onClose }: { payout: Payout; onClose(): void }): ReactNode {
  const form = useRecordForm('payouts', PAYOUT_FORM_FIELDS, payout);
  const submit = useSubmit(form, async (edited) => {
    await updateRecord('payouts', payout, edited);
    onClose();
    toast('Payout saved');
  });
  return (
    <Sheet
      title="Edit payout"
      holdsTyping
      onClose={onClose}
      footer={<Button label="Save" onPress={submit} />}
    >
      <FormError form={form} />
      <ChangedMeanwhile form={form} of="payouts" record={payout} />
      <PayoutFields form={form} />
    </Sheet>
  );
}
