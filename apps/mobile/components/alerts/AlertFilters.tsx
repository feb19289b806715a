import { CATEGORIES, type Category } from '@lanka/core/alerts/schema';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { alertWords } from '@lanka/core/locales/alertWords';
import { commonText } from '@lanka/core/locales/common';
import { districtName, type DistrictId } from '@lanka/core/places/districts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DistrictPicker } from '@/components/ui/DistrictPicker';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useLanguage } from '@/hooks/useLanguage';

export interface Filters {
  category: Category | null;
  district: DistrictId | null;
  past: boolean;
}

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function AlertFilters({ filters, onChange }: Props): ReactElement {
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const t = alertScreenText(language);
  const common = commonText(language);
  const categories = CATEGORIES.map((value) => ({ value, label: alertWords(language)(value) }));

  return (
    <View>
      <ChipRow
        scroll
        label={t('category')}
        options={[{ value: null, label: common('all') }, ...categories]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Chip
          role="button"
          icon="location"
          label={
            filters.district ? districtName(filters.district, language) : common('allDistricts')
          }
          selected={filters.district !== null}
          onPress={() => setPicking(true)}
        />
        <View className="min-h-12 flex-row items-center gap-2">
          <Text variant="caption" tone="muted">
            {t('showPast')}
          </Text>
          <Toggle
            label={t('showPast')}
            value={filters.past}
            onChange={(past) => onChange({ ...filters, past })}
          />
        </View>
      </View>
      <DistrictPicker
        open={picking}
        onClose={() => setPicking(false)}
        noneLabel={common('allDistricts')}
        value={filters.district}
        onChange={(district) => onChange({ ...filters, district })}
      />
    </View>
  );
}
