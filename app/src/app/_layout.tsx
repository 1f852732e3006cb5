import type { ReactElement } from 'react';
import { RootStack } from '../navigation/RootStack';
import { ServicesProvider } from '../services/ServicesProvider';
import { UiProvider } from '../ui/UiProvider';

export { RootErrorBoundary as ErrorBoundary } from '../navigation/RootErrorBoundary';

export default function RootLayout(): ReactElement {
  return (
    <ServicesProvider>
      <UiProvider themePreference="system">
        <RootStack />
      </UiProvider>
    </ServicesProvider>
  );
}
