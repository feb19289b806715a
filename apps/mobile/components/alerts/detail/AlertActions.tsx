import { shareText as messageFor } from '@lanka/core/alerts/message';
import type { Alert } from '@lanka/core/alerts/schema';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { openLink } from '@/services/links';
import { shareText, type ShareOutcome } from '@/services/share';

export function AlertActions({ alert, now }: { alert: Alert; now: number }): ReactElement {
  const language = useLanguage();
  const [opened, setOpened] = useState(true);
  const [shared, setShared] = useState<ShareOutcome | null>(null);
  const t = alertScreenText(language);
  const message = messageFor(alert, language, now);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          icon="open-outline"
          className="max-w-full grow"
          label={t('source')}
          onPress={() => void openLink(alert.sourceUrl).then(setOpened)}
        />
        <Button
          variant="secondary"
          icon="share-social"
          className="max-w-full grow"
          label={t('share')}
          onPress={() => void shareText(message).then(setShared)}
        />
      </View>
      {!opened && <Banner tone="error" message={t('cannotOpen', { url: alert.sourceUrl })} />}
      {shared === 'copied' && (
        <Banner tone="success" icon="checkmark-circle" message={t('copied')} />
      )}
      <Sheet open={shared === 'failed'} title={t('copyByHand')} onClose={() => setShared(null)}>
        <Text selectable>{message}</Text>
      </Sheet>
    </>
  );
}
