import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface Props extends RowLabelProps {
  onPress: () => void;
  /** In place of the chevron, such as `open-outline` or `call`. */
  trailingIcon?: IconName;
}

export function LinkRow({ onPress, trailingIcon, ...label }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-2 active:opacity-60"
    >
      <RowLabel {...label} />
      <Icon
        name={trailingIcon ?? 'chevron-forward'}
        size={20}
        tone={trailingIcon ? 'link' : 'muted'}
      />
    </Pressable>
  );
}
