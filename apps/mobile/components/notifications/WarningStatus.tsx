import { alertWords } from '@lanka/core/locales/alertWords';
import { formatAgo } from '@lanka/core/locales/format';
import { notificationText } from '@lanka/core/locales/notifications';
import type { Instant } from '@lanka/core/time';
import { sourceState } from '@lanka/core/sources/coverage';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureBanner } from '@/components/ui/QueryStatus';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useSources } from '@/hooks/useSources';
import { useAppSelector } from '@/redux/hooks';
import { notifier } from '@/services/notifier';

export function WarningStatus(): ReactElement {
  const language = useLanguage();
  const now = useNow();
  const sources = useSources();
  const granted = usePermission().permission === 'granted';
  const checkedAt = useAppSelector((state) => state.notifications.backgroundCheckAt);
  const t = notificationText(language);
  const ago = (instant: Instant | null): string =>
    instant ? formatAgo(instant, now, language) : t('never');
  const sendTest = (): void =>
    void notifier.show(
      { id: 'test', title: t('status'), body: t('testBody'), severity: 'warning' },
      language,
    );

  return (
    <>
      {granted && <Banner tone="success" message={t('on')} />}
      <Card title={t('closed')}>
        <Text variant="caption">{t('noPush')}</Text>
        <Text variant="label">{t('lastCheck', { when: ago(checkedAt) })}</Text>
        <Text variant="caption">{t('battery')}</Text>
      </Card>
      <Button label={t('test')} variant="secondary" disabled={!granted} onPress={sendTest} />
      <FailureBanner query={sources} />
      <Card title={t('sources')}>
        {sources.data?.items.map((source) => (
          <View key={source.id}>
            <Text variant="label">
              {source.categories.map((each) => alertWords(language)(each)).join(', ')}
            </Text>
            <Text
              variant="caption"
              tone={sourceState(source, now) === 'ok' ? 'muted' : 'errorInk'}
            >{`${source.name}: ${ago(source.lastSuccessAt)}`}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
