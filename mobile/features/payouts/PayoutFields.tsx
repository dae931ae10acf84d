import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';

import { useToday } from '@/store/today';

import { FormDate, FormText } from '../forms/fields';
import type { Form } from '../forms/use-form';

export type PayoutValues = Record<'paidDate' | 'note', string>;

export function PayoutFields<V extends PayoutValues>({ form }: { form: Form<V> }): ReactNode {
  return (
    <>
      <FormDate form={form} name={'paidDate' as Path<V>} label="Paid on" latest={useToday()} />
      <FormText
        form={form}
        name={'note' as Path<V>}
        label="Note"
        placeholder="Optional, such as a check number"
      />
    </>
  );
}
