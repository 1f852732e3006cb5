import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { fontFamily } from './tokens';

/** Loads the bundled fonts. A failure also counts as settled: the system font takes over. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamily.sans]: Inter_400Regular,
    [fontFamily.sansStrong]: Inter_600SemiBold,
    [fontFamily.serif]: Literata_400Regular,
    [fontFamily.serifStrong]: Literata_600SemiBold,
  });
  return isLoaded || error !== null;
}
