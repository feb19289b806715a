import { commonText } from '@lanka/core/locales/common';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export default function NotFound(): ReactElement {
  const t = useText(commonText);
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
