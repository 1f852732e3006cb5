import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { renderRouteLayout } from './renderRouteLayout';
import { TabBar } from './TabBar';
import { TABS, type TabDefinition } from './tabs';

interface TabNavigatorProps {
  visibleTabs: TabDefinition[];
}

export function TabNavigator({ visibleTabs }: TabNavigatorProps): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenLayout={renderRouteLayout}
      tabBar={(props) => <TabBar {...props} tabs={visibleTabs} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
