import type { NumberMarks } from '@tracker/core/values/typed-number';
import { getLocales } from 'expo-localization';

export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** An iPhone's number format is a setting apart from its language, and its keypad follows that. */
export function deviceMarks(): NumberMarks | undefined {
  const { decimalSeparator: decimal, digitGroupingSeparator: group } = getLocales()[0];
  // Other marks belong with other digits, and the app writes Latin ones.
  return decimal === '.' || decimal === ',' ? { decimal, group: group ?? '' } : undefined;
}
