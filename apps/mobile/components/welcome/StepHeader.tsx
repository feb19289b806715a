import { commonText } from '@lanka/core/locales/common';
import { settingsText } from '@lanka/core/locales/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/hooks/useText';

interface Props {
  /** From 1. */
  step: number;
  steps: number;
  onBack: () => void;
}

export function StepHeader({ step, steps, onBack }: Props): ReactElement {
  const t = useText(settingsText);
  const common = useText(commonText);
  return (
    <View className="h-16 flex-row items-center justify-between pl-1 pr-[52px]">
      <View className="w-12">
        {step > 1 && <IconButton plain icon="arrow-back" label={common('back')} onPress={onBack} />}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('step', { step, steps })}
        className="flex-1 flex-row justify-center gap-2"
      >
        {Array.from({ length: steps }, (_, at) => (
          <View
            key={at}
            className={`h-2 rounded-full ${at + 1 === step ? 'w-7 bg-primary' : 'w-2 bg-outline'}`}
          />
        ))}
      </View>
    </View>
  );
}
