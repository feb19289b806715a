import { commonText } from '@lanka/core/locales/common';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

export function Brand({ line }: { line: string }): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-4">
      <Image aria-hidden source={require('@/assets/mark.png')} style={{ width: 96, height: 96 }} />
      <Text role="heading" aria-level={1} variant="title" tone="link">
        {useText(commonText)('appName')}
      </Text>
      <Text tone="muted" className="text-center">
        {line}
      </Text>
    </View>
  );
}
