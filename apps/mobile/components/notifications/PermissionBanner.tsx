import { notificationText } from '@lanka/core/locales/notifications';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { usePermission } from '@/hooks/usePermission';
import { useText } from '@/hooks/useText';
import { notifier } from '@/services/notifier';

export function PermissionBanner(): ReactElement | null {
  const t = useText(notificationText);
  const { permission, ask } = usePermission();
  if (!permission || permission === 'granted') return null;
  const settings = notifier.openSettings && {
    label: t('openSettings'),
    onPress: notifier.openSettings,
  };
  const action = permission === 'unasked' ? { label: t('allow'), onPress: ask } : settings;
  return <Banner tone="error" icon="notifications-off" message={t('off')} action={action} />;
}
