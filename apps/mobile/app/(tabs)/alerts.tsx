import { navigationText } from '@lanka/core/locales/navigation';
import type { ReactElement } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { FeedList } from '@/components/ui/FeedList';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAlerts } from '@/hooks/useAlerts';
import { useText } from '@/hooks/useText';

export default function Alerts(): ReactElement {
  const query = useAlerts();
  return (
    <TabScreen title={useText(navigationText)('alerts')} scroll={false}>
      <FeedList
        query={query}
        items={query.data?.items ?? []}
        keyOf={(alert) => alert.id}
        renderItem={(alert) => <AlertCard alert={alert} />}
      />
    </TabScreen>
  );
}
