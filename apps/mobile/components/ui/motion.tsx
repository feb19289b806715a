import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

// Reanimated skips all of these when the phone asks for reduced motion.

export function Spring({
  pressed,
  children,
}: PropsWithChildren<{ pressed: boolean }>): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(pressed ? 0.96 : 1, { duration: 200 }) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function Pulse({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}

/** A short staggered entry. Never put an alert inside it. */
export function Enter({ order, children }: PropsWithChildren<{ order: number }>): ReactElement {
  return (
    <Animated.View entering={FadeInDown.duration(220).delay(order * 25)}>{children}</Animated.View>
  );
}
