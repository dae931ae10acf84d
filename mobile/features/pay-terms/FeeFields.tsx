import { FEE_FIELDS, type PaymentMethod } from '@tracker/core/records/pay-terms';
import { useState, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Pair } from '@/components/Pair';

import { usePartsBinding, type Bound } from '../forms/use-binding';
import type { FormValues } from '../forms/use-form';

/** The card's fee, and the rarer others one tap away. */
export function FeeFields<V extends FormValues & { feeRates: string }>(
  bound: Omit<Bound<V>, 'name'>,
): ReactNode {
  const {
    value: rates,
    ref,
    isLocked,
    onChange,
  } = usePartsBinding<Record<PaymentMethod, string>, V>({ ...bound, name: 'feeRates' as Path<V> });
  const [showsAll, setShowsAll] = useState(false);
  if (!showsAll && (rates.cash || rates.check || rates.other)) setShowsAll(true);
  const field = (method: PaymentMethod): ReactNode => (
    <NumberField
      ref={method === 'card' ? ref : undefined}
      label={FEE_FIELDS[method].label}
      percent={2}
      value={rates[method]}
      isLocked={isLocked}
      onChangeText={(rate) => onChange({ ...rates, [method]: rate })}
    />
  );
  return (
    <>
      <Pair>
        {field('card')}
        {showsAll ? (
          field('check')
        ) : (
          <Button
            label="Other fees"
            kind="text"
            small
            style={styles.beside}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Pair>
      {showsAll && (
        <Pair>
          {field('cash')}
          {field('other')}
        </Pair>
      )}
    </>
  );
}

const styles = StyleSheet.create({ beside: { marginTop: 26 } });
