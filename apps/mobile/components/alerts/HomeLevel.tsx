import type { Alert } from '@lanka/core/alerts/schema';
import { homeDivisionLevel } from '@lanka/core/alerts/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { SEVERITY_LOOKS } from './alertLook';

/** The level of the reader's own DS division, which may be lower than its district's. */
export function HomeLevel({ alert }: { alert: Alert }): ReactElement | null {
  const level = homeDivisionLevel(alert, useLanguage(), useHome());
  if (!level) return null;
  const { solid, onSolid } = SEVERITY_LOOKS[level.severity];
  return (
    <View className="pt-1.5">
      <Tag icon="home" label={level.text} ground={solid} tone={onSolid} />
    </View>
  );
}
