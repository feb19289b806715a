import { commonText } from '@lanka/core/locales/common';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Frame } from './Frame';
import { IconButton } from './IconButton';
import { ScrollBody, type Refresh } from './scrolling';
import { Text } from './Text';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** An `IconButton` at the right of the header. */
  action?: ReactNode;
  onRefresh?: Refresh;
  /** False when the child scrolls by itself or fills the screen: a list, a map, a web view. */
  scroll?: boolean;
}

/** A screen opened from a link or a notification has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** An inner screen: a back arrow and a centred title. */
export function Screen({
  title,
  action,
  onRefresh,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const t = useText(commonText);
  return (
    <Frame title={title}>
      <View className="flex-row items-center px-1 py-2">
        <IconButton plain icon="arrow-back" label={t('back')} onPress={goBack} />
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-12">{action}</View>
      </View>
      {scroll ? <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody> : children}
    </Frame>
  );
}
