import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSystemScheme } from './systemScheme';
import {
  darkColors,
  fontFamily,
  layout,
  lightColors,
  radius,
  spacing,
  type Colors,
} from './tokens';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
  layout: typeof layout;
  fontFamily: typeof fontFamily;
}

const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, spacing, radius, layout, fontFamily },
  dark: { scheme: 'dark', colors: darkColors, spacing, radius, layout, fontFamily },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useSystemScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * Returns a hook for the current theme's style sheet, which is built once, on first use.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ box: { borderColor: colors.line } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const getStyleSheet = (theme: Theme): Styles =>
    (styleSheets[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
