import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { FONT_FILES } from './fontFiles';

const FONT_SOURCES = Object.fromEntries(
  Object.entries(FONT_FILES).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
);

/** Starts loading the bundled fonts. Until they load, or if they fail, a fallback family is used. */
export function useCanDrawText(): boolean {
  // Not `useFonts`: its state change would render `ExpoRoot` again, which resets the navigation.
  useEffect(() => {
    loadAsync(FONT_SOURCES).catch(() => undefined);
  }, []);
  return true;
}
