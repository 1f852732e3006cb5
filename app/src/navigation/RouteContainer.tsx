import type { ReactNode } from 'react';

/** A phone's navigators hide covered routes and move the focus; see RouteContainer.web.tsx. */
export function RouteContainer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
