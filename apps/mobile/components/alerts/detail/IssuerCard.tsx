import type { Alert } from '@lanka/core/alerts/schema';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { issuerName } from '@lanka/core/locales/issuers';
import { pickText } from '@lanka/core/locales/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FallbackMarker } from '@/components/ui/FallbackMarker';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';

/** Who said it, and their own words, whole. */
export function IssuerCard({ alert }: { alert: Alert }): ReactElement {
  const language = useLanguage();
  const body = pickText(alert.body, language);
  return (
    <Card>
      <View>
        <Text variant="caption" tone="muted">
          {alertScreenText(language)(alert.basis === 'reading' ? 'measuredBy' : 'issuer')}
        </Text>
        <Text variant="strong">{issuerName(alert.issuer, language)}</Text>
      </View>
      {body && <FallbackMarker shown={body.language} />}
      {body && <Text selectable>{body.text}</Text>}
    </Card>
  );
}
