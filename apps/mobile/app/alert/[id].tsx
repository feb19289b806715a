import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { refreshShown } from '@/api/queryClient';
import { AlertDetails } from '@/components/alerts/detail/AlertDetails';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export default function AlertScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={useText(alertScreenText)('alert')} onRefresh={refreshShown}>
      <AlertDetails key={id} id={id} />
    </Screen>
  );
}
