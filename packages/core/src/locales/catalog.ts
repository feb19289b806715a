import { createInstance } from 'i18next';
import { LANGUAGES, type Language, type Translated } from './language';

/** `days_one` and `days_other` are asked for as `days`, with a `count`. */
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/** One feature's messages. Call it with a language to get that language's `t`. */
export type Catalog<Key extends string> = (language: Language) => Translate<Key>;

/**
 * Declares messages with their three languages side by side, so that a missing translation is a
 * type error. Values are inserted as plain text at `{{name}}`.
 */
export function defineCatalog<Key extends string>(
  messages: Record<Key, Translated>,
): Catalog<WithoutPlural<Key>> {
  const ready: Partial<Record<Language, Translate<string>>> = {};
  return (language) => (ready[language] ??= load(messages, language));
}

function load(messages: Record<string, Translated>, language: Language): Translate<string> {
  const entries = Object.entries(messages).map(([key, texts]) => [key, texts[language]]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    supportedLngs: LANGUAGES,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  return (key, values) => i18n.t(key, { replace: values, count: values?.count as number });
}
