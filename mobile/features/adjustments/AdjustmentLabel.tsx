import type { AdjustmentKind } from '@tracker/core/records/adjustment';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { layout } from '@/styles/theme';

import { useBinding } from '../forms/use-binding';
import type { Form, FormValues } from '../forms/use-form';

export const USUAL_LABELS: Record<AdjustmentKind, readonly string[]> = {
  extra: ['Spiff', 'Trip fee', 'Bonus'],
  deduction: ['Tax withheld', 'Chargeback', 'Insurance'],
  advance: [],
  handover: [],
};

export function AdjustmentLabel<V extends FormValues & { label: string }>({
  form,
  kind,
}: {
  form: Form<V>;
  kind: AdjustmentKind;
}): ReactNode {
  const { onChange, ...binding } = useBinding({ form, of: 'adjustments', name: 'label' as Path<V> });
  return (
    <View style={layout.tightStack}>
      <TextField {...binding} placeholder="Optional" onChangeText={onChange} />
      <View style={layout.wrap}>
        {USUAL_LABELS[kind].map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === binding.value}
            onPress={() => onChange(label)}
          />
        ))}
      </View>
    </View>
  );
}
