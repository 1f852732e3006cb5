import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AfterFirstPaint } from './AfterFirstPaint';
import { ConfirmProvider } from './confirm';
import { KeyboardProvider } from './keyboardViews';
import { ThemeProvider, type ThemePreference } from './theme';
import { ToastHost } from './ToastHost';

interface UiProviderProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Provides everything that the components in this directory need, apart from the router. */
export function UiProvider({ themePreference, children }: UiProviderProps): ReactElement {
  return (
    <ThemeProvider preference={themePreference}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
      <AfterFirstPaint>
        <ToastHost />
      </AfterFirstPaint>
    </ThemeProvider>
  );
}
