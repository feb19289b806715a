import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Frame } from './Frame';
import type { ScreenProps } from './Screen';
import { ScrollBody } from './scrolling';
import { Text } from './Text';

interface Props extends ScreenProps {
  /** The grey line under the title, such as `<LastUpdated>`. */
  subtitle?: ReactNode;
  titleTone?: ColorName;
}

/** A tab's screen: a large title, a grey line and a round button. */
export function TabScreen({
  title,
  subtitle,
  titleTone,
  action,
  onRefresh,
  scroll = true,
  children,
}: Props): ReactElement {
  return (
    <Frame title={title}>
      <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
        <View className="flex-1">
          <Text role="heading" aria-level={1} variant="title" tone={titleTone}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {action}
      </View>
      {scroll ? <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody> : children}
    </Frame>
  );
}
