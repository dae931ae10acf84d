import { PAYMENT_FIELDS } from '@tracker/core/records/job';
import { METHOD_LABELS, PAYMENT_METHODS, type PaymentMethod } from '@tracker/core/records/pay-terms';
import type { Payment } from '@tracker/core/rules/pay';
import { LIMITS } from '@tracker/core/values/limits';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { Field } from '@/components/Field';
import { NumberField } from '@/components/NumberField';
import { Pair } from '@/components/Pair';
import { Segments } from '@/components/Segments';
import { layout } from '@/styles/theme';

import { FormChoice, FormNumber, FormSwitch } from '../forms/fields';
import { useIsLocked } from '../forms/locked-fields';
import { useBinding, usePartsBinding, type Binding } from '../forms/use-binding';
import { setFields } from '../forms/use-form';
import type { JobFieldProps, JobValues } from './job-form';
import { markTyped } from './job-terms';

type PaymentTexts = Record<keyof Payment, string>;

const METHODS = Object.entries(METHOD_LABELS);

/** How the customer paid: one tap, and one more for a split or a tip. */
export function PaymentFields({ form }: JobFieldProps): ReactNode {
  const method = useBinding({ form, of: 'jobs', name: 'paymentMethod' });
  const others = usePartsBinding<PaymentTexts[], JobValues>({ form, of: 'jobs', name: 'otherPayments' });
  const [tip, tipMethod] = useWatch({ control: form.control, name: ['tip', 'tipMethod'] });
  const [added, setAdded] = useState<'tip' | 'split'>();
  const [hasTip, setHasTip] = useState(false);
  if (tip !== '' && !hasTip) setHasTip(true);
  const isTipLocked = useIsLocked('tip');
  const paysCash = [method.value, ...others.value.map((payment) => payment.method)].includes('cash');

  function split(): void {
    const used = [method.value, ...others.value.map((payment) => payment.method)];
    others.onChange([
      ...others.value,
      { method: PAYMENT_METHODS.find((one) => !used.includes(one)) ?? 'other', amount: '' },
    ]);
    setAdded('split');
  }

  function addTip(paidBy: PaymentMethod | ''): void {
    setFields(form, { tipMethod: paidBy });
    setHasTip(true);
    setAdded('tip');
  }

  return (
    <View style={layout.tightStack}>
      <Field label={method.label} isLocked={method.isLocked}>
        <Segments
          label={method.label}
          labels={METHOD_LABELS}
          value={method.value as PaymentMethod}
          disabled={method.isLocked}
          onChange={(tapped) => method.onChange(tapped === method.value ? '' : tapped)}
        />
      </Field>
      <OtherPayments binding={others} isJustAdded={added === 'split'} />
      {paysCash && (
        <FormSwitch
          form={form}
          name="keepsCash"
          label="I kept the cash"
          onEdit={markTyped(form, 'keepsCash')}
        />
      )}
      {hasTip && (
        <Pair>
          <FormNumber form={form} of="jobs" name="tip" autoFocus={added === 'tip'} />
          <FormChoice
            form={form}
            of="jobs"
            name="tipMethod"
            choices={[
              ...(method.value || !tipMethod ? [['', method.value ? 'Same way' : 'Cash'] as const] : []),
              ...METHODS.filter(([one]) => method.value || tipMethod || one !== 'cash'),
            ]}
          />
        </Pair>
      )}
      <View style={[layout.wrap, styles.additions]}>
        {method.value !== '' && !others.isLocked && others.value.length < LIMITS.otherPayments && (
          <Button label="Split" icon="add" kind="text" small onPress={split} />
        )}
        {!hasTip && !isTipLocked && (
          <Button
            label="Tip"
            spokenLabel="Add a tip"
            icon="add"
            kind="text"
            small
            onPress={() => addTip('')}
          />
        )}
        {!hasTip && !['', 'cash'].includes(method.value) && (
          <Button label="Cash tip" icon="add" kind="text" small onPress={() => addTip('cash')} />
        )}
      </View>
    </View>
  );
}

function OtherPayments({
  binding,
  isJustAdded,
}: {
  binding: Binding<PaymentTexts[]>;
  isJustAdded: boolean;
}): ReactNode {
  const { value: payments, isLocked, error, ref, onChange } = binding;
  return payments.map((payment, index) => {
    const isLast = index === payments.length - 1;
    const name = METHOD_LABELS[payment.method as PaymentMethod];
    const change = (edit?: Partial<PaymentTexts>): void =>
      onChange(payments.flatMap((one) => (one !== payment ? [one] : edit ? [{ ...one, ...edit }] : [])));
    return (
      <View key={index} style={layout.pair}>
        <View style={layout.grow}>
          <Pair>
            <ChoiceField
              label={PAYMENT_FIELDS.method.label}
              choices={METHODS}
              value={payment.method}
              isLocked={isLocked}
              onChange={(method) => change({ method })}
            />
            <NumberField
              {...(isLast && { ref, error, autoFocus: isJustAdded })}
              label={`${name} part`}
              value={payment.amount}
              isLocked={isLocked}
              onChangeText={(amount) => change({ amount })}
            />
          </Pair>
        </View>
        {!isLocked && (
          <Button
            label={`Remove the ${name.toLowerCase()} part`}
            icon="close"
            iconOnly
            kind="text"
            style={styles.remove}
            onPress={() => change()}
          />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  additions: { marginLeft: -12, marginVertical: -6, gap: 0 },
  remove: { marginTop: 26, marginHorizontal: -12 },
});
