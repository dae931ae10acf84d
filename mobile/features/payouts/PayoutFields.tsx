import { PAYOUT_FIELDS, type Payout } from '@tracker/core/records/payout';
import { LIMITS } from '@tracker/core/values/limits';
import type { Cents, MoneyFormat } from '@tracker/core/values/money';
import type { Reading } from '@tracker/core/values/typed-number';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Segments } from '@/components/Segments';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { FormDate, FormNumber, FormText } from '../forms/fields';
import { textsSchema } from '../forms/record-texts';
import { useBinding } from '../forms/use-binding';
import type { Form } from '../forms/use-form';

/** The amount has no sign: `payer` says which way it went. */
export type PayoutValues = Record<'received' | 'payer' | 'paidDate' | 'note', string>;

const PAYERS = { office: 'The office paid me', me: 'I paid the office' };

export function receivedTexts(received: Cents, money: MoneyFormat): Pick<PayoutValues, 'received' | 'payer'> {
  return { received: money.amountText(Math.abs(received)), payer: received < 0 ? 'me' : 'office' };
}

export function readReceived(
  { received, payer }: Pick<PayoutValues, 'received' | 'payer'>,
  money: MoneyFormat,
): Reading<Cents> {
  const reading = money.readAmount(received, LIMITS.payoutAmount);
  if (!reading.ok) return reading;
  if (reading.value === null) return { ok: false, message: 'Enter an amount' };
  return { ok: true, value: payer === 'me' ? 0 - reading.value : reading.value };
}

export function payoutSchema(
  money: MoneyFormat,
): z.ZodType<Pick<Payout, 'paidDate' | 'note'> & { received: Cents }> {
  const received = z.object({ received: z.string(), payer: z.string() }).transform((texts, context) => {
    const reading = readReceived(texts, money);
    if (reading.ok) return { received: reading.value };
    context.addIssue({ code: 'custom', path: ['received'], message: reading.message });
    return z.NEVER;
  });
  return received.and(textsSchema('payouts', money, ['paidDate', 'note']));
}

interface ReceivedFieldsProps<V extends PayoutValues> {
  form: Form<V>;
  /** Whether the money could have gone to the office. */
  isEitherWay: boolean;
  hint?: string;
  onEdit?(): void;
}

export function ReceivedFields<V extends PayoutValues>({
  form,
  isEitherWay,
  hint,
  onEdit,
}: ReceivedFieldsProps<V>): ReactNode {
  const payer = useBinding({ form, name: 'payer' as Path<V>, onEdit });
  return (
    <View style={layout.tightStack}>
      <FormNumber
        {...{ form, hint, onEdit }}
        name={'received' as Path<V>}
        label={payer.value === 'me' ? 'Amount paid' : PAYOUT_FIELDS.received.label}
        selectTextOnFocus
      />
      {(isEitherWay || payer.value === 'me') && (
        <Segments
          label="Who paid"
          labels={PAYERS}
          value={payer.value as keyof typeof PAYERS}
          onChange={payer.onChange}
        />
      )}
    </View>
  );
}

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
