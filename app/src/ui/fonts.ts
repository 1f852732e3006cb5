import { useFonts } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Loads the bundled fonts. After a failure, text is drawn in the system font. */
export function useCanDrawText(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
