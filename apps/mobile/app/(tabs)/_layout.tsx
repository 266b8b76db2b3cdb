import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { InsideTabs } from '@/components/ui/Screen';
import { useHelpContacts } from '@/lib/coach/help-contacts';
import { usePush } from '@/lib/push/notices';

export default function TabsLayout(): ReactElement {
  // Fetched now, so that they are stored before they are needed.
  useHelpContacts();
  usePush();
  return (
    <InsideTabs value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />} />
    </InsideTabs>
  );
}
