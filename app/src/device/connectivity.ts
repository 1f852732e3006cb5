import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ConnectivityStore } from '../services/ConnectivityStore';
import { getServerUrl } from './serverUrl';

/** The server answers 503 while it cannot write, but it still serves reads. */
const REACHABLE_STATUSES = [200, 503];

/** Reports network and foreground changes to `connectivity` and to TanStack Query. */
export function trackConnectivity(connectivity: ConnectivityStore): void {
  NetInfo.configure({
    // On phones, the default check contacts Google and accepts only status 204.
    reachabilityUrl: `${getServerUrl()}/health`,
    reachabilityTest: async ({ status }) => REACHABLE_STATUSES.includes(status),
    // The native check fails on a LAN-only network.
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means not yet known.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      connectivity.setOnline(isOnline);
      setOnline(isOnline);
    }),
  );
  AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    // iOS reports no network change to a suspended app.
    if (state === 'active') void NetInfo.refresh();
    connectivity.setForeground(isForeground);
    focusManager.setFocused(isForeground);
  });
}
