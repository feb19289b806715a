import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { feelSelection } from '@/services/haptics';
import type { Option } from './ChipRow';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** An array makes it a list of tick boxes, and `onChoose` then names the one that was tapped. */
  chosen: Value | readonly Value[];
  onChoose: (value: Value) => void;
}

const MARKS = {
  radio: ['ellipse-outline', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

export function ChoiceList<Value>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const role = Array.isArray(chosen) ? 'checkbox' : 'radio';
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
      {options.map((option, at) => {
        const checked = Array.isArray(chosen)
          ? chosen.includes(option.value)
          : chosen === option.value;
        return (
          <Pressable
            key={String(option.value)}
            role={role}
            aria-label={option.label}
            aria-checked={checked}
            onPress={() => {
              feelSelection();
              onChoose(option.value);
            }}
            className={`flex-row items-center gap-2 border-line active:opacity-60 ${at ? 'border-t' : ''}`}
          >
            <RowLabel label={option.label} icon={option.icon} />
            <Icon
              name={MARKS[role][checked ? 1 : 0]}
              size={24}
              tone={checked ? 'link' : 'outline'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
