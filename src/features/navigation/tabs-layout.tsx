import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { renderGatedScreen } from './gated-screen';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderGatedScreen}
      tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="queue" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
