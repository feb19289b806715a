import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  ground?: ColorName;
  tone?: ColorName;
  icon?: IconName;
}

/** A small pill that only tells something. One that can be tapped is a `Chip`. */
export function Tag({ label, ground = 'fill', tone = 'ink', icon }: Props): ReactElement {
  const backgroundColor = useColors()[ground];
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl px-3 py-1"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
