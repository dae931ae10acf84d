import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, formatDay, toLocalDate } from '@tracker/core/values/days';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { usePalette } from '@/styles/theme';

import { Button } from './Button';
import type { DateFieldProps } from './date-field-props';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactNode {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const options = {
    mode: 'date' as const,
    value: value ? toLocalDate(value) : new Date(),
    maximumDate: latest ? toLocalDate(latest) : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(dayOf(date)),
  };
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        text={value && formatDay(value)}
        icon="calendar-outline"
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(options) : setIsOpen(true))}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          <DateTimePicker
            {...options}
            display="inline"
            accentColor={palette.mark.brand}
            themeVariant={palette.isDark ? 'dark' : 'light'}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
