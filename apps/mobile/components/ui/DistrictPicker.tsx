import { commonText } from '@lanka/core/locales/common';
import type { Language } from '@lanka/core/locales/language';
import { DISTRICTS, type DistrictId } from '@lanka/core/places/districts';
import type { ReactElement } from 'react';
import { useLanguage } from '@/hooks/useLanguage';
import type { Option } from './ChipRow';
import { ChoiceList } from './ChoiceList';
import { Sheet } from './Sheet';

/** The 25 districts, in the alphabetical order of the reader's script. */
export function districtOptions(language: Language): Option<DistrictId>[] {
  return DISTRICTS.map(({ id, name }) => ({ value: id, label: name[language] })).sort((a, b) =>
    a.label.localeCompare(b.label, language),
  );
}

interface Props {
  open: boolean;
  onClose: () => void;
  value: DistrictId | null;
  onChange: (district: DistrictId | null) => void;
  title?: string;
  /** Adds a first row that chooses no district, such as "All districts". */
  noneLabel?: string;
}

export function DistrictPicker({
  open,
  onClose,
  value,
  onChange,
  title,
  noneLabel,
}: Props): ReactElement | null {
  const language = useLanguage();
  if (!open) return null;
  const heading = title ?? commonText(language)('chooseDistrict');
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];

  return (
    <Sheet open title={heading} onClose={onClose}>
      <ChoiceList<DistrictId | null>
        label={heading}
        options={[...none, ...districtOptions(language)]}
        chosen={value}
        onChoose={(district) => {
          onChange(district);
          onClose();
        }}
      />
    </Sheet>
  );
}
