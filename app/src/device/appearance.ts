import { Appearance } from 'react-native';
import type { ThemePreference } from '../ui/theme';

/** Makes the system's own views, such as pickers and toasts, follow the app's theme. */
export function setPlatformTheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
