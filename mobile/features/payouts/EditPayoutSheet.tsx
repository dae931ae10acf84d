import { changedFields } from '@tracker/core/commands';
import type { Payout } from '@tracker/core/records';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/Toast';
import { save } from '@/store/save';

import { useSubmit, useTextForm } from '../forms/use-form';
import { PayoutFields, type PayoutValues } from './PayoutFields';

export function EditPayoutSheet({ payout, onClose }: { payout: Payout; onClose(): void }): ReactNode {
  const stored: PayoutValues = { paidDate: payout.paidDate, note: payout.note };
  const form = useTextForm(stored);
  const { submit, failure } = useSubmit(form, async (values) => {
    await save({ type: 'payout.update', id: payout.id, body: changedFields(stored, values) });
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
      <Notice signal="bad" message={failure} />
      <PayoutFields form={form} />
    </Sheet>
  );
}
