import { createContext, useContext, type ReactNode } from 'react';
import { HOME_TAB_NAME, TABS_ROUTE_NAME } from './tabs';

/** Home's names in the root stack and among the tabs. */
const HOME_ROUTE_NAMES = [TABS_ROUTE_NAME, HOME_TAB_NAME];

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
