import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Teal on no ground, in place of the round grey button. */
  plain?: boolean;
}

export function IconButton({ icon, label, onPress, plain }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${plain ? 'bg-transparent' : 'bg-fill'}`}
    >
      <Icon name={icon} size={24} tone={plain ? 'link' : 'ink'} />
    </Pressable>
  );
}
