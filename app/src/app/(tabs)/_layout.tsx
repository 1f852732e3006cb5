import type { ReactElement } from 'react';
import { TabNavigator } from '../../navigation/TabNavigator';

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
