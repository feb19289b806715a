import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { feelSelection } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of a group, `checkbox` for several, `button` for one that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'radio',
  icon,
  disabled,
}: Props): ReactElement {
  const tone = selected ? 'onColor' : 'link';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        feelSelection();
        onPress();
      }}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-[20px] px-4 py-1 ${selected ? 'bg-primary' : 'bg-primarySoft'}`}
        style={{ opacity: disabled ? 0.5 : 1 }}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}
