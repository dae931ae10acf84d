/** expo-localization would first work out the calendar and separators of every language listed. */
export function deviceLocale(): string {
  return navigator.language;
}
