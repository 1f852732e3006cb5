import type { ThemePreference } from '../ui/theme';

/** Makes the browser's own controls, such as scroll bars, follow the app's theme. */
export function setPlatformTheme(preference: ThemePreference): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
