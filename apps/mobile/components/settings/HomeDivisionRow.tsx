import { settingsText } from '@lanka/core/locales/settings';
import { divisionsOf } from '@lanka/core/places/divisions';
import { useState, type ReactElement } from 'react';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { LinkRow } from '@/components/ui/LinkRow';
import { Sheet } from '@/components/ui/Sheet';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/redux/hooks';
import { homeDivisionChosen } from '@/redux/profileSlice';

export function HomeDivisionRow(): ReactElement | null {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { district, division } = useHome();
  const [picking, setPicking] = useState(false);
  if (!district) return null;

  const t = settingsText(language);
  const options = divisionsOf(district)
    .map(({ code, name }) => ({ value: code, label: name[language] }))
    .sort((a, b) => a.label.localeCompare(b.label, language));

  return (
    <>
      <LinkRow
        icon="location"
        label={t('homeDivision')}
        detail={options.find(({ value }) => value === division)?.label ?? t('whyDivision')}
        onPress={() => setPicking(true)}
      />
      <Sheet open={picking} title={t('homeDivision')} onClose={() => setPicking(false)}>
        <ChoiceList<string | null>
          label={t('homeDivision')}
          options={[{ value: null, label: t('notChosen') }, ...options]}
          chosen={division}
          onChoose={(code) => {
            dispatch(homeDivisionChosen(code));
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
