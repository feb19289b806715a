import { navigationText } from '@lanka/core/locales/navigation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationRows } from '@/components/notifications/NotificationRows';
import { NotAffiliated } from '@/components/settings/NotAffiliated';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { useText } from '@/hooks/useText';

export default function More(): ReactElement {
  const t = useText(navigationText);
  return (
    <TabScreen title={t('more')}>
      <NotificationRows />
      <Card rows>
        <LinkRow icon="settings" label={t('settings')} onPress={() => router.push('/settings')} />
        <LinkRow
          icon="information-circle"
          label={t('about')}
          onPress={() => router.push('/about')}
        />
      </Card>
      <NotAffiliated />
    </TabScreen>
  );
}
