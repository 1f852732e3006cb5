import type { ReactElement } from 'react';
import { TabNavigator } from '../../navigation/TabNavigator';
import { useVisibleTabs } from '../../navigation/useVisibleTabs';

export default function TabsLayout(): ReactElement {
  return <TabNavigator visibleTabs={useVisibleTabs()} />;
}
