// Installs crypto.getRandomValues, which `uuid` needs for the ids of records created offline.
import 'react-native-get-random-values';
import { getCalendars } from 'expo-localization';
import type { Device } from '../services/device';
import { getServerUrl } from './serverUrl';
import { openStorage } from './storage';
import { tokenStorage } from './tokenStorage';

export function createPlatformDevice(): Device {
  return {
    serverUrl: getServerUrl(),
    clock: {
      now: () => Date.now(),
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
    tokenStorage,
    openStorage,
    openWebSocket: (url) => new WebSocket(url),
  };
}
