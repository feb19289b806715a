import { navigationText } from '@lanka/core/locales/navigation';
import type { ReactElement } from 'react';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { SubscriptionForm } from '@/components/notifications/SubscriptionForm';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export default function Notifications(): ReactElement {
  return (
    <Screen title={useText(navigationText)('notifications')}>
      <PermissionBanner />
      <SubscriptionForm />
    </Screen>
  );
}
