import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ConnectivityStore } from '../services/ConnectivityStore';
import { getServerUrl } from './serverUrl';

/** Reports network and foreground changes to `connectivity` and to TanStack Query. */
export function trackConnectivity(connectivity: ConnectivityStore): void {
  // The default reachability check contacts Google, and the native one fails on a LAN-only network.
  NetInfo.configure({ reachabilityUrl: `${getServerUrl()}/health`, useNativeReachability: false });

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
    connectivity.setForeground(isForeground);
    focusManager.setFocused(isForeground);
  });
}
