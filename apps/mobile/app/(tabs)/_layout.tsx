import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { InsideTabs } from '@/components/ui/Screen';

export default function TabsLayout(): ReactElement {
  return (
    <InsideTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />} />
    </InsideTabs>
  );
}
