import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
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
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * Builds one style sheet per theme at import, and returns a hook that selects the current one.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ box: { borderColor: colors.line } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
