import { settingsText } from '@lanka/core/locales/settings';
import { districtName } from '@lanka/core/places/districts';
import { useState, type ReactElement } from 'react';
import { DistrictPicker } from '@/components/ui/DistrictPicker';
import { LinkRow } from '@/components/ui/LinkRow';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/redux/hooks';
import { homeDistrictChosen } from '@/redux/profileSlice';

export function HomeDistrictRow(): ReactElement {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { district } = useHome();
  const [picking, setPicking] = useState(false);
  const t = settingsText(language);

  return (
    <>
      <LinkRow
        icon="home"
        label={t(district ? 'homeDistrict' : 'chooseHome')}
        detail={district ? districtName(district, language) : t('chooseHomeHint')}
        onPress={() => setPicking(true)}
      />
      <DistrictPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={t('homeDistrict')}
        noneLabel={district ? t('notChosen') : undefined}
        value={district}
        onChange={(chosen) => dispatch(homeDistrictChosen(chosen))}
      />
    </>
  );
}
