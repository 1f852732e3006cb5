import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { renderRouteLayout } from './renderRouteLayout';
import { TabBar } from './TabBar';
import { listVisibleTabs, TABS } from './tabs';

interface TabNavigatorProps {
  /** The signed-in account's role; absent for a guest. */
  role?: string;
}

export function TabNavigator({ role }: TabNavigatorProps): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenLayout={renderRouteLayout}
      tabBar={(props) => <TabBar {...props} tabs={listVisibleTabs(role)} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
