// Chromium drops a MediaQueryList's change event if its `matches` is read before the next frame.
// react-native-web's useColorScheme reads the list that it listens to, so this hook uses two lists.
import { useSyncExternalStore } from 'react';

const DARK_QUERY = '(prefers-color-scheme: dark)';

function subscribeToScheme(onChange: () => void): () => void {
  const queryList = window.matchMedia(DARK_QUERY);
  queryList.addEventListener('change', onChange);
  return () => queryList.removeEventListener('change', onChange);
}

function getSystemScheme(): 'light' | 'dark' {
  return window.matchMedia(DARK_QUERY).matches ? 'dark' : 'light';
}

export function useSystemScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribeToScheme, getSystemScheme);
}
