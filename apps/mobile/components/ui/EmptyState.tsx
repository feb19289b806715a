import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-1 h-20 w-20 items-center justify-center rounded-full bg-primarySoft">
        <Icon name={icon} size={36} />
      </View>
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="secondary" className="mt-2 max-w-full" {...action} />}
    </View>
  );
}
