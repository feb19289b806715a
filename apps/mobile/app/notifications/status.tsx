import { notificationText } from '@lanka/core/locales/notifications';
import type { ReactElement } from 'react';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { WarningStatus } from '@/components/notifications/WarningStatus';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export default function Status(): ReactElement {
  return (
    <Screen title={useText(notificationText)('status')}>
      <PermissionBanner />
      <WarningStatus />
    </Screen>
  );
}
