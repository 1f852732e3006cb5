import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';
import { RootStack } from '../../app/src/navigation/RootStack';
import { UiProvider } from '../../app/src/ui/UiProvider';

function Layout() {
  return (
    <UiProvider themePreference="light">
      <RootStack />
    </UiProvider>
  );
}

interface RenderUiOptions {
  /** Further routes, by file name. */
  routes?: Record<string, ComponentType>;
  initialUrl?: string;
}

/** Renders `element` as the index route, inside the design system's providers. */
export function renderUi(element: ReactElement, { routes, initialUrl }: RenderUiOptions = {}) {
  return renderRouter({ _layout: Layout, index: () => element, ...routes }, { initialUrl });
}
