type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

const listeners = new Set<Listener>();
let state = { isConnected: true, isInternetReachable: true };

export function isDeviceOnline() {
  return state.isConnected;
}

/** While the device is offline, NetInfo reports it and the app's `fetch` rejects. */
export function setDeviceOnline(isOnline: boolean) {
  state = { isConnected: isOnline, isInternetReachable: isOnline };
  for (const listener of listeners) listener(state);
}

export function removeNetInfoListeners() {
  listeners.clear();
}

export default {
  configure: jest.fn(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
