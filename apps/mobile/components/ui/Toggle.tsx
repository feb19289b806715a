import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { feelSelection } from '@/services/haptics';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The phone's own switch, in the app's colours. Its label is for screen readers. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      hitSlop={12}
      onValueChange={(next) => {
        feelSelection();
        onChange(next);
      }}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors.onColor}
      {...Platform.select({ web: { activeThumbColor: colors.onColor, style: { height: 26 } } })}
    />
  );
}
