import { navigationText } from '@lanka/core/locales/navigation';
import type { ReactElement } from 'react';
import { AccountSettings } from '@/components/account/AccountSettings';
import { NotificationRows } from '@/components/notifications/NotificationRows';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export default function Settings(): ReactElement {
  return (
    <Screen title={useText(navigationText)('settings')}>
      <NotificationRows />
      <AccountSettings />
    </Screen>
  );
}
