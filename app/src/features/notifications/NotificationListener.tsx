import type { ReactElement } from 'react';
import { useAppPorts } from '../../ports';
import { PushRegistrar } from './PushRegistrar';
import { useLiveNotifications } from './queries';

/** Connects the app to both sources of notifications: the socket and push. */
export function NotificationListener(): ReactElement {
  useLiveNotifications();
  const { PushClient = PushRegistrar } = useAppPorts();
  return <PushClient />;
}
