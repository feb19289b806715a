import { commonText } from '@lanka/core/locales/common';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Text } from './Text';

interface Props {
  title: string;
  onViewAll?: () => void;
  /** Small and teal, for the groups of a list. */
  minor?: boolean;
}

export function SectionHeading({ title, onViewAll, minor }: Props): ReactElement {
  const t = useText(commonText);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <Text
        role="heading"
        aria-level={2}
        variant={minor ? 'label' : 'heading'}
        tone={minor ? 'link' : 'ink'}
        className="shrink"
      >
        {title}
      </Text>
      {onViewAll && (
        <Pressable
          role="button"
          aria-label={`${t('viewAll')}: ${title}`}
          onPress={() => onViewAll()}
          className="-my-2 min-h-12 min-w-12 justify-center active:opacity-60"
        >
          <Text variant="label" tone="link">
            {t('viewAll')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
