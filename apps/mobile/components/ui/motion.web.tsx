import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

// CSS does these on the web, which keeps Reanimated out of the first load.

export function Spring({
  pressed,
  children,
}: PropsWithChildren<{ pressed: boolean }>): ReactElement {
  return (
    <View
      className="web:motion-safe:transition-transform"
      style={{ transform: [{ scale: pressed ? 0.96 : 1 }] }}
    >
      {children}
    </View>
  );
}

export function Pulse({ children }: PropsWithChildren): ReactElement {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}

export function Enter({ children }: PropsWithChildren): ReactElement {
  return <View>{children}</View>;
}
