import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { useAppSelector } from '@/redux/hooks';
import { selectWelcomed } from '@/redux/launchSlice';

// Only the tabs wait for first launch: a link to an alert or to the hotlines opens at once.
export default function TabsLayout(): ReactElement {
  if (!useAppSelector(selectWelcomed)) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
