import { DeviceEventEmitter } from 'react-native';

let isConnected = true;

/** The state that NetInfo's native module reports. */
export function getNetworkState() {
  return { type: isConnected ? 'wifi' : 'none', isConnected };
}

/** While the device is offline, the native module reports it and the app's requests fail. */
export function setDeviceOnline(isOnline: boolean) {
  isConnected = isOnline;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}
