import type { ReactElement, ReactNode } from 'react';
import { RouteContainer } from './RouteContainer';
import { RouteGate } from './RouteGate';

interface RouteLayoutProps {
  route: { name: string };
  children: ReactNode;
}

/** The `screenLayout` of every navigator. */
export function renderRouteLayout({ route, children }: RouteLayoutProps): ReactElement {
  return (
    <RouteGate routeName={route.name}>
      <RouteContainer>{children}</RouteContainer>
    </RouteGate>
  );
}
