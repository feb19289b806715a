import { commonText } from '@lanka/core/locales/common';
import { useFocusEffect } from 'expo-router';
import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useDrill } from '@/hooks/useDrill';
import { useText } from '@/hooks/useText';
import { Text } from './Text';

/** What every screen stands in: safe areas, the keyboard, the page title and the drill mark. */
export function Frame({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const t = useText(commonText);
  const drill = useDrill();
  const { top, left, right } = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${t('appName')}`;
    }, [title, t]),
  );

  return (
    <View
      role="main"
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {drill && (
        <View className="bg-drill px-4 py-0.5">
          <Text variant="tiny" bold tone="onColor" className="text-center">
            {t('drill')}
          </Text>
        </View>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
