import { commonText } from '@lanka/core/locales/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Pulse } from './motion';

export function Skeleton({
  height = 96,
  count = 1,
}: {
  height?: number;
  count?: number;
}): ReactElement {
  const t = useText(commonText);
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
        {Array.from({ length: count }, (_, at) => (
          <View key={at} className="rounded-card bg-line" style={{ height }} />
        ))}
      </View>
    </Pulse>
  );
}
