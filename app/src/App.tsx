import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps, ReactElement } from 'react';
import { AppPortsContext, type AppPorts } from './ports';
import { useCanDrawText } from './ui/fonts';

interface AppProps {
  /** A `require.context` over src/app. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
  ports: AppPorts;
}

function App({ routes, ports }: AppProps): ReactElement | null {
  if (!useCanDrawText()) return null;
  return (
    <AppPortsContext value={ports}>
      <ExpoRoot context={routes} />
    </AppPortsContext>
  );
}

/** Starts the app. Each entry point calls this once. */
export function registerApp(props: AppProps): void {
  // RootStack hides the splash screen when it mounts.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App {...props} />);
}
