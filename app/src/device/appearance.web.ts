import type { ThemePreference } from '../ui/theme';

/** Makes the page's background and the browser's own controls follow the app's theme. */
export function setPlatformTheme(preference: ThemePreference): void {
  const colorScheme = preference === 'system' ? 'light dark' : preference;
  document.documentElement.style.colorScheme = colorScheme;
  // public/restoreColorScheme.js reads it on the next start.
  localStorage.setItem('colorScheme', colorScheme);
}
