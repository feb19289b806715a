import { commonText } from '@lanka/core/locales/common';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
}

export function Sheet({
  open,
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const t = useText(commonText);
  const insets = useSafeAreaInsets();
  if (!open) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-end bg-scrim"
          style={{ paddingTop: insets.top + 48 }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            className="w-full shrink rounded-t-[28px] bg-surface"
            style={{ maxWidth: COLUMN_WIDTH }}
          >
            <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
