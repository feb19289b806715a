import type { Alert } from '@lanka/core/alerts/schema';
import { isActive } from '@lanka/core/alerts/status';
import {
  alertHeadline,
  alertKind,
  alertPlaces,
  alertReading,
  alertTimes,
} from '@lanka/core/alerts/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { SEVERITY_LOOKS } from '../alertLook';

export function AlertHero({ alert, now }: { alert: Alert; now: number }): ReactElement {
  const language = useLanguage();
  const home = useHome();
  const { solid, onSolid, icon } = SEVERITY_LOOKS[isActive(alert, now) ? alert.severity : 'ended'];
  const reading = alertReading(alert, language, now);

  return (
    <View className="gap-1.5 rounded-card p-5" style={{ backgroundColor: useColors()[solid] }}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={20} tone={onSolid} />
        <Text variant="label" tone={onSolid} className="shrink">
          {alertKind(alert, language, now)}
        </Text>
      </View>
      <Text role="heading" aria-level={2} variant="heading" tone={onSolid}>
        {alertHeadline(alert, language)}
      </Text>
      <Text tone={onSolid}>{alertPlaces(alert, language, { home })}</Text>
      {reading && (
        <Text variant="strong" tone={onSolid}>
          {reading}
        </Text>
      )}
      <Text variant="caption" tone={onSolid}>
        {alertTimes(alert, language, now)}
      </Text>
    </View>
  );
}
