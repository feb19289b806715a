import { LANGUAGES, type Language } from '@lanka/core/locales/language';
import { getLocales } from 'expo-localization';

/** The first of the phone's preferred languages that the app speaks. */
export function phoneLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}
