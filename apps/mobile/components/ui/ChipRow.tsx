import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls to the screen's edges. Otherwise the chips wrap, as segments. */
  scroll?: boolean;
  disabled?: boolean;
}

/** One choice among a few. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  disabled,
}: Props<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scroll ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scroll ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
      {group}
    </ScrollView>
  ) : (
    group
  );
}
