// Installs crypto.getRandomValues, which `uuid` needs for the ids of records created offline.
import 'react-native-get-random-values';
import type { Device } from '../services/device';
import { getServerUrl } from './serverUrl';
import { openStorage } from './storage';
import { tokenStorage } from './tokenStorage';

export function createPlatformDevice(): Device {
  return {
    serverUrl: getServerUrl(),
    clock: {
      now: () => Date.now(),
      // Hermes on iOS can reject a zone, such as Asia/Kolkata, unless it has reported it itself.
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    tokenStorage,
    openStorage,
    openWebSocket: (url) => new WebSocket(url),
  };
}
