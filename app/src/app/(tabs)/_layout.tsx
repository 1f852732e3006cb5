import type { ReactElement } from 'react';
import { TabNavigator } from '../../navigation/TabNavigator';
import { useAccount } from '../../services/hooks';

export default function TabsLayout(): ReactElement {
  return <TabNavigator role={useAccount()?.role} />;
}
