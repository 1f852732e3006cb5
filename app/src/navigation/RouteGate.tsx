import { createContext, useContext, type ReactNode } from 'react';

/** Home's names in the root stack and among the tabs. */
const HOME_ROUTE_NAMES = ['(tabs)', 'index'];

/** True at launch, while the log holds only the rows that Home shows. */
export const IsHomeOnlyContext = createContext(false);

interface RouteGateProps {
  routeName: string;
  children: ReactNode;
}

/** Mounts a route other than Home only once the whole log is loaded. */
export function RouteGate({ routeName, children }: RouteGateProps): ReactNode {
  const isHomeOnly = useContext(IsHomeOnlyContext);
  return isHomeOnly && !HOME_ROUTE_NAMES.includes(routeName) ? null : children;
}
