import { getLocales } from 'expo-localization';

export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}
