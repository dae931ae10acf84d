import type { NumberMarks } from '@tracker/core/values/typed-number';

/** expo-localization would first work out the calendar and separators of every language listed. */
export function deviceLocale(): string {
  return navigator.language;
}

/** A browser tells only its language. */
export function deviceMarks(): NumberMarks | undefined {
  return undefined;
}
