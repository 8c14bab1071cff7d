import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';
import { TabScope } from '@/components/TabScope';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: true }}
      screenLayout={({ route, children }) => <TabScope routeKey={route.key}>{children}</TabScope>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
