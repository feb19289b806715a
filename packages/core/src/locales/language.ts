import { z } from 'zod';

export const LANGUAGES = ['en', 'si', 'ta'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', si: 'සිංහල', ta: 'தமிழ்' };

/** Text that exists in all three languages. */
export type Translated = Record<Language, string>;

/** Text from outside, which may lack any language. */
export const localTextSchema = z.object({
  en: z.string().optional(),
  si: z.string().optional(),
  ta: z.string().optional(),
});
export type LocalText = z.infer<typeof localTextSchema>;

export interface ShownText {
  text: string;
  /** When this is not the reader's language, the screen shows the fallback marker. */
  language: Language;
}

/** The text in the reader's language, else in English, else in whichever language it has. */
export function pickText(texts: LocalText, wanted: Language): ShownText | null {
  for (const language of [wanted, ...LANGUAGES]) {
    const text = texts[language];
    if (text) return { text, language };
  }
  return null;
}

export function inEveryLanguage(write: (language: Language) => string): Translated {
  return { en: write('en'), si: write('si'), ta: write('ta') };
}
