import type { Language } from '@lanka/core/locales/language';
import { loadAsync } from 'expo-font';
import { useEffect, useReducer } from 'react';

const FILES = {
  'si-regular': require('@expo-google-fonts/noto-sans-sinhala/400Regular/NotoSansSinhala_400Regular.ttf'),
  'si-bold': require('@expo-google-fonts/noto-sans-sinhala/700Bold/NotoSansSinhala_700Bold.ttf'),
  'ta-regular': require('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf'),
  'ta-bold': require('@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf'),
};

const ready = new Set<string>();
const loading = new Map<string, Promise<void>>();

function load(family: keyof typeof FILES): Promise<void> {
  const loaded =
    loading.get(family) ?? loadAsync(family, FILES[family]).then(() => void ready.add(family));
  loading.set(family, loaded);
  return loaded;
}

/**
 * The bundled font for a script, loaded when it is first shown. Until then, and for Latin text,
 * this is undefined and the phone's own font is used: a warning never waits for a font.
 */
export function useScriptFont(script: Language, bold: boolean): string | undefined {
  const family = script === 'en' ? undefined : (`${script}-${bold ? 'bold' : 'regular'}` as const);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const missing = family && !ready.has(family) ? family : undefined;

  useEffect(() => {
    if (missing) load(missing).then(redraw, () => {});
  }, [missing]);

  return missing ? undefined : family;
}
