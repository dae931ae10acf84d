import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatTime, timeOf, toLocalTime } from '@tracker/core/values/days';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/styles/theme';

import { Button } from './Button';
import type { TimeFieldProps } from './date-field-props';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

const USUAL_TIME = '09:00';

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const options = {
    mode: 'time' as const,
    value: toLocalTime(value || USUAL_TIME),
    onValueChange: (_event: unknown, date: Date): void => onChange(timeOf(date)),
  };
  const finish = (time: string) => (): void => {
    onChange(time);
    setIsOpen(false);
  };
  const open = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          ...options,
          neutralButton: { label: 'No time' },
          onNeutralButtonPress: finish(''),
        })
      : setIsOpen(true);
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        text={value ? formatTime(value) : 'No time'}
        icon="time-outline"
        onPress={open}
      />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={finish(value)}
          footer={<Button label="Done" onPress={finish(value || USUAL_TIME)} />}
        >
          <DateTimePicker {...options} display="spinner" themeVariant={palette.isDark ? 'dark' : 'light'} />
          <Button label="No time" kind="text" onPress={finish('')} />
        </Sheet>
      )}
    </Field>
  );
}
