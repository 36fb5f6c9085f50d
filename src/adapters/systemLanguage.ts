import { getLocales } from 'expo-localization';

export function getSystemLanguageCode(): string | null {
  return getLocales()[0].languageCode;
}
