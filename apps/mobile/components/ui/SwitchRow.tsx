import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Toggle, type ToggleProps } from './Toggle';

export function SwitchRow({ icon, detail, ...toggle }: RowLabelProps & ToggleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={toggle.disabled}
        onPress={() => toggle.onChange(!toggle.value)}
        className="flex-1 flex-row active:opacity-60"
      >
        <RowLabel label={toggle.label} icon={icon} detail={detail} />
      </Pressable>
      <Toggle {...toggle} />
    </View>
  );
}
