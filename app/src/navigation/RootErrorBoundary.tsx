import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../ui/ErrorState';
import { createStyles, ThemeProvider } from '../ui/theme';
import { messages } from './messages';

/** Replaces the root layout after a render error, so it cannot rely on that layout's providers. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ThemeProvider preference="system">
      <ErrorPage onRetry={retry} />
    </ThemeProvider>
  );
}

function ErrorPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState message={messages.crashMessage} onRetry={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
