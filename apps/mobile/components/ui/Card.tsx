import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  onPress?: () => void;
  /** Less padding, for a card made of rows. */
  rows?: boolean;
  className?: string;
}

export function Card({ title, onPress, rows, className = '', children }: Props): ReactElement {
  const look = `rounded-card bg-surface px-4 ${rows ? 'py-1' : 'gap-3 py-4'} ${className}`;
  const content = (
    <>
      {title ? (
        <Text role="heading" aria-level={2} variant="strong" className={rows ? 'pt-3' : ''}>
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${look} active:opacity-70`}
      style={SHADOWS.card}
    >
      {content}
    </Pressable>
  ) : (
    <View className={look} style={SHADOWS.card}>
      {content}
    </View>
  );
}
