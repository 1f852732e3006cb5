import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useIsWideWindow } from '../ui/useIsWideWindow';
import { RouteContainer } from './RouteContainer';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

interface TabNavigatorProps {
  /** The signed-in account's role; absent for a guest. */
  role?: string;
}

export function TabNavigator({ role }: TabNavigatorProps): ReactElement {
  const isRail = useIsWideWindow();
  const visibleTabs = TABS.filter((tab) => tab.role === undefined || tab.role === role);
  return (
    <Tabs
      backBehavior="history"
      screenLayout={({ children }) => <RouteContainer>{children}</RouteContainer>}
      tabBar={(props) => <TabBar {...props} tabs={visibleTabs} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
