import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type Refresh = () => Promise<unknown>;

/** The room that content leaves at its end, for the home bar and the floating tab bar. */
export function useBottomRoom(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + 24 + (inTabs ? TAB_BAR.height + TAB_BAR.margin : 0);
}

/** Spins only for a pull, and not for the refreshes that happen by themselves. */
export function usePullToRefresh(refresh?: Refresh): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  const { link, surface } = useColors();
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={pulled}
      colors={[link]}
      tintColor={link}
      progressBackgroundColor={surface}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  );
}

export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: Refresh }>): ReactElement {
  const paddingBottom = useBottomRoom();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
