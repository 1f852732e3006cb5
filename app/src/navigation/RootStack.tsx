import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../ui/theme';
import { renderRouteLayout } from './renderRouteLayout';
import { SideRailLayout } from './SideRail';

const SCREEN_OPTIONS = {
  headerShown: false,
  // In the browser the route under a card gets `display: none`. A List there would measure every
  // row as 0 px high, load all its pages and lose its scroll position.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

/** The stack of all routes. Each Screen draws its own header. */
export function RootStack(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  // The root view shows during transitions and overscroll.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        layout={(props) => <SideRailLayout {...props} />}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderRouteLayout}
      />
    </ThemeProvider>
  );
}
