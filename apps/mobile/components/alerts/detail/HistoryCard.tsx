import type { Alert } from '@lanka/core/alerts/schema';
import { alertHeadline, alertPlaces, alertReading } from '@lanka/core/alerts/wording';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { alertWords } from '@lanka/core/locales/alertWords';
import { formatWhen } from '@lanka/core/locales/format';
import { toMillis } from '@lanka/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useLanguage } from '@/hooks/useLanguage';
import { SEVERITY_LOOKS } from '../alertLook';

const SHOWN_AT_FIRST = 4;

export function HistoryCard({ history, now }: { history: Alert[]; now: number }): ReactElement {
  const language = useLanguage();
  const colors = useColors();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const t = alertScreenText(language);

  return (
    <Card title={t('history')}>
      {history.slice(0, limit).map((version) => {
        const at = version.measurement?.at ?? version.issuedAt;
        const borderColor = colors[SEVERITY_LOOKS[version.severity].solid];
        return (
          <View key={version.revision} className="border-l-4 pl-3" style={{ borderColor }}>
            <Text variant="caption" tone="muted">
              {formatWhen(at, now, language)} · {alertWords(language)(version.severity)}
            </Text>
            <Text variant="label">{alertHeadline(version, language)}</Text>
            <Text variant="caption">
              {alertReading(version, language, toMillis(at)) ?? alertPlaces(version, language)}
            </Text>
          </View>
        );
      })}
      {history.length > limit && (
        <Button
          variant="plain"
          label={t('showAll', { count: history.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Card>
  );
}
