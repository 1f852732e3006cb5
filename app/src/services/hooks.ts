import type { Account } from '@reading-habit/core/accounts/contract';
import { reaction } from 'mobx';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { AppServices } from './appServices';
import type { Backend } from './backend';
import type { ReaderServices } from './readerServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires a ServicesProvider ancestor');
  return services;
}

/** Lets the hooks below work in components that are not MobX observers. `select` must be stable. */
function useSelector<Value>(select: (services: AppServices) => Value): Value {
  const services = useAppServices();
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => select(services), onChange),
    [select, services],
  );
  return useSyncExternalStore(subscribe, () => select(services));
}

const selectBackend = ({ sessionStore }: AppServices): Backend => sessionStore.backend;
const selectReader = ({ sessionStore }: AppServices): ReaderServices | null => sessionStore.reader;
const selectIsOnline = ({ connectivity }: AppServices): boolean => connectivity.isOnline;
const selectAccount = (services: AppServices): Account | null =>
  selectReader(services)?.accountStore.account ?? null;

export function useBackend(): Backend {
  return useSelector(selectBackend);
}

/** Returns null for a guest. */
export function useReader(): ReaderServices | null {
  return useSelector(selectReader);
}

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useSelector(selectAccount);
}

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}
