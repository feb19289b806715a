import { notificationText } from '@lanka/core/locales/notifications';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/usePermission';
import { useText } from '@/hooks/useText';

/** Says why before the system asks, since the system asks only once. */
export function PermissionStep({ onDone }: { onDone: () => void }): ReactElement {
  const t = useText(notificationText);
  const { ask } = usePermission();
  return (
    <>
      <Text role="heading" aria-level={1} variant="title">
        {t('askTitle')}
      </Text>
      <Text tone="muted">{t('askWhy')}</Text>
      <Button
        className="mt-4"
        icon="notifications"
        label={t('allow')}
        onPress={() => void ask().finally(onDone)}
      />
      <Button variant="plain" label={t('notNow')} onPress={onDone} />
    </>
  );
}
