import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';

import { useToday } from '@/store/today';

import { FormDate, FormText } from '../forms/fields';
import type { Form } from '../forms/use-form';

export const PAYOUT_FORM_FIELDS = ['paidDate', 'note'] as const;
type PayoutValues = Record<(typeof PAYOUT_FORM_FIELDS)[number], string>;

export function PayoutFields<V extends PayoutValues>({ form }: { form: Form<V> }): ReactNode {
  return (
    <>
      <FormDate form={form} of="payouts" name={'paidDate' as Path<V>} latest={useToday()} />
      <FormText
        form={form}
        of="payouts"
        name={'note' as Path<V>}
        placeholder="Optional, such as a check number"
      />
    </>
  );
}
