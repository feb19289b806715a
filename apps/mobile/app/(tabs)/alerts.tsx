import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { commonText } from '@lanka/core/locales/common';
import type { ReactElement } from 'react';
import { refreshShown } from '@/api/queryClient';
import { AlertList } from '@/components/alerts/AlertList';
import { IconButton } from '@/components/ui/IconButton';
import { LastUpdated } from '@/components/ui/QueryStatus';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAlerts } from '@/hooks/useAlerts';
import { useText } from '@/hooks/useText';

export default function Alerts(): ReactElement {
  return (
    <TabScreen
      title={useText(alertScreenText)('alerts')}
      subtitle={<LastUpdated query={useAlerts()} />}
      action={
        <IconButton icon="refresh" label={useText(commonText)('refresh')} onPress={refreshShown} />
      }
      scroll={false}
    >
      <AlertList />
    </TabScreen>
  );
}
