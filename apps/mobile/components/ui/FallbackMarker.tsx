import { commonText } from '@lanka/core/locales/common';
import type { Language } from '@lanka/core/locales/language';
import type { ReactElement } from 'react';
import { useLanguage } from '@/hooks/useLanguage';
import { Tag } from './Tag';

/** Marks text that is not in the reader's language. `shown` is the language that it is in. */
export function FallbackMarker({ shown }: { shown: Language }): ReactElement | null {
  const language = useLanguage();
  if (shown === language) return null;
  return <Tag icon="language" label={commonText(language)(`onlyIn.${shown}`)} />;
}
