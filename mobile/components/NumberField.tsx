import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useMoney } from './money-context';
import { Tap } from './Tap';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  /** Makes it a percentage, with at most this many decimals. */
  percent?: 2 | 3;
}

// A browser would take the focus, and with it this button, away before the click.
const KEEPS_FOCUS = Platform.OS === 'web' && { onMouseDown: (event: Event): void => event.preventDefault() };

/** An amount or a percentage. What can't be read is explained once the field is left. */
export function NumberField({ percent, value = '', ...field }: NumberFieldProps): ReactNode {
  const money = useMoney();
  const [isFocused, setIsFocused] = useState(false);
  const reading = percent ? money.readRate(value, percent) : money.readAmount(value);
  const unit = (
    <AppText aria-hidden tone="quiet" style={percent && styles.percent}>
      {percent ? '%' : money.symbol}
    </AppText>
  );
  // A phone's number pad has no plus.
  const plus = isFocused && /\d$/.test(value) && !field.isLocked && (
    <Tap
      {...KEEPS_FOCUS}
      aria-label="Plus"
      tabIndex={-1}
      style={styles.plus}
      onPress={() => field.onChangeText?.(`${value}+`)}
    >
      <Icon name="add" tone="quiet" />
    </Tap>
  );
  const sum = /\+./.test(value) && reading.ok && reading.value;
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={percent ? '0' : money.amountText(0)}
      {...(percent ? { after: unit } : { before: unit, after: plus })}
      {...field}
      value={value}
      hint={sum ? `= ${money.format(sum)}` : field.hint}
      error={field.error ?? (isFocused || reading.ok ? undefined : reading.message)}
      onFocus={(event) => {
        setIsFocused(true);
        field.onFocus?.(event);
      }}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const styles = StyleSheet.create({
  percent: { paddingRight: 12 },
  plus: {
    width: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -12,
  },
});
