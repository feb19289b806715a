import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@lanka/core/locales/language';
import { settingsText } from '@lanka/core/locales/settings';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { useLanguage } from '@/hooks/useLanguage';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** All three are always in view, so that someone in the wrong language can find their own. */
export function LanguageList({
  onChoose,
}: {
  onChoose: (language: Language) => void;
}): ReactElement {
  const language = useLanguage();
  const label = settingsText(language)('language');
  return (
    <Card rows title={label}>
      <ChoiceList label={label} options={OPTIONS} chosen={language} onChoose={onChoose} />
    </Card>
  );
}
