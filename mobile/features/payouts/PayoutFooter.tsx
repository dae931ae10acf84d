import { completedAfter } from '@tracker/core/reports/payout-figures';
import type { Payable } from '@tracker/core/rules/payouts';
import { formatDay, type Day } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { useWatch, type Path } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { FormError } from '../forms/fields';
import type { Form } from '../forms/use-form';
import type { PayoutValues } from './PayoutFields';

interface PayoutFooterProps<V extends PayoutValues> {
  form: Form<V>;
  items: readonly Payable[];
  /** A date that needs no asking about. */
  savedDate?: Day;
  label: string;
  onSubmit(): void;
}

/** A payout sheet's main button. It asks first about a date before the work, where a dialog couldn't open. */
export function PayoutFooter<V extends PayoutValues>({
  form,
  items,
  savedDate,
  label,
  onSubmit,
}: PayoutFooterProps<V>): ReactNode {
  const paidDate: Day = useWatch({ control: form.control, name: 'paidDate' as Path<V> });
  const [askedAbout, setAskedAbout] = useState<Day>();
  const later = paidDate && paidDate !== savedDate ? completedAfter(items, paidDate) : [];
  const isAsking = later.length > 0 && askedAbout === paidDate;
  return (
    <>
      <FormError form={form} />
      {isAsking ? (
        <>
          <Notice
            signal="waiting"
            message="Paid before it was completed?"
            detail={`${formatDay(paidDate)} is before you completed ${later.length === 1 ? `the job for ${later[0]?.client}` : counted(later.length, 'job')}.`}
          />
          <Button label="Keep this date" onPress={onSubmit} />
          <Button
            label="Change it"
            kind="outline"
            onPress={() => {
              setAskedAbout(undefined);
              form.setFocus('paidDate' as Path<V>);
            }}
          />
        </>
      ) : (
        <Button label={label} onPress={() => (later.length > 0 ? setAskedAbout(paidDate) : onSubmit())} />
      )}
    </>
  );
}
