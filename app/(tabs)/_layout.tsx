import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: true, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
