import type { ReactElement } from 'react';
import { RootStack } from '../navigation/RootStack';
import { UiProvider } from '../ui/UiProvider';

export { RootErrorBoundary as ErrorBoundary } from '../navigation/RootErrorBoundary';

export default function RootLayout(): ReactElement {
  return (
    <UiProvider themePreference="system">
      <RootStack />
    </UiProvider>
  );
}
