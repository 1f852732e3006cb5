import { router } from 'expo-router';
import { autorun } from 'mobx';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  addNotificationTapListener,
  getNotificationPermission,
  requestNotificationPermission,
} from '../device/notifications';
import type { NotificationPermission } from '../device/notificationTypes';
import { useAppServices } from './hooks';

interface PermissionState {
  /** Null until it has been read from the device. */
  permission: NotificationPermission | null;
  /** Shows the system's prompt, unless the reader has already decided. */
  requestPermission(): Promise<void>;
}

const PermissionContext = createContext<PermissionState | null>(null);

export function useNotificationPermission(): PermissionState {
  const state = useContext(PermissionContext);
  if (!state) throw new Error('useNotificationPermission requires a NotificationProvider ancestor');
  return state;
}

/** Tracks the notification permission, and opens the route of each tapped notification. */
export function NotificationProvider({ children }: { children: ReactNode }): ReactElement {
  const { connectivity } = useAppServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(
    () =>
      autorun(() => {
        if (connectivity.isForeground) void getNotificationPermission().then(setPermission);
      }),
    [connectivity],
  );
  useEffect(() => addNotificationTapListener((route) => router.navigate(route)), []);

  const state = useMemo<PermissionState>(
    () => ({
      permission,
      requestPermission: () => requestNotificationPermission().then(setPermission),
    }),
    [permission],
  );
  return <PermissionContext value={state}>{children}</PermissionContext>;
}
