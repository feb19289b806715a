import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Spring } from './motion';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: 'bg-primary', tone: 'onColor' },
  secondary: { ground: 'bg-primarySoft', tone: 'link' },
  plain: { ground: 'bg-transparent', tone: 'link' },
  destructive: { ground: 'bg-errorSoft', tone: 'errorInk' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For its place in the layout, such as `grow`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  className,
}: Props): ReactElement {
  const { ground, tone } = LOOKS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={className}
    >
      {({ pressed }) => (
        <Spring pressed={pressed}>
          <View
            className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-[26px] px-5 py-2 ${ground}`}
            style={{ opacity: disabled ? 0.5 : pressed ? 0.8 : 1 }}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors[tone]} />
            ) : (
              icon && <Icon name={icon} size={20} tone={tone} />
            )}
            <Text variant="strong" tone={tone} className="shrink text-center">
              {label}
            </Text>
          </View>
        </Spring>
      )}
    </Pressable>
  );
}
