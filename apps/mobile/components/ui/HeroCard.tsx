import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

const LOOK = 'gap-1 overflow-hidden rounded-card bg-primary p-5';

/** The teal gradient card. Text on it takes the tone `onColor`. */
export function HeroCard({
  onPress,
  children,
}: PropsWithChildren<{ onPress?: () => void }>): ReactElement {
  const { primary, primaryDeep } = useColors();
  const content = (
    <>
      <LinearGradient
        colors={[primaryDeep, primary]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${LOOK} active:opacity-80`}>
      {content}
    </Pressable>
  ) : (
    <View className={LOOK}>{content}</View>
  );
}
