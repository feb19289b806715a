import { alertAdvice } from '@lanka/core/alerts/advice';
import type { Alert } from '@lanka/core/alerts/schema';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { dial } from '@/services/links';

/** The Disaster Management Centre's call centre. */
const NUMBER = { number: '117' };

export function AdviceCard({ alert }: { alert: Alert }): ReactElement {
  const language = useLanguage();
  const [called, setCalled] = useState(true);
  const t = alertScreenText(language);

  return (
    <Card title={t('whatToDo')}>
      {alertAdvice(alert, language).map((step, at) => (
        <View key={step} className="flex-row gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center self-start rounded-full bg-primarySoft px-1">
            <Text variant="label" tone="link">
              {at + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Text variant="tiny" tone="muted">
        {t('generalAdvice')}
      </Text>
      <Button
        icon="call"
        label={t('call', NUMBER)}
        onPress={() => void dial(NUMBER.number).then(setCalled)}
      />
      {!called && <Banner tone="error" message={t('cannotCall', NUMBER)} />}
    </Card>
  );
}
