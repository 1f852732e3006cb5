import { QueryClientProvider } from '@tanstack/react-query';
import { when } from 'mobx';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { trackConnectivity } from '../device/connectivity';
import { requestPersistentStorage } from '../device/persistentStorage';
import { createPlatformDevice } from '../device/platformDevice';
import { openAppServices, type AppServices } from './appServices';
import { ConnectivityStore } from './ConnectivityStore';
import { AppServicesContext } from './hooks';

async function openPlatformServices(): Promise<AppServices> {
  const connectivity = new ConnectivityStore();
  trackConnectivity(connectivity);
  const services = await openAppServices(createPlatformDevice(), connectivity);
  when(() => services.sessionStore.reader !== null, requestPersistentStorage);
  return services;
}

/** Renders `children` once the stored session has been read from the device. */
export function ServicesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [state, setState] = useState<{ services?: AppServices; error?: unknown }>({});
  useEffect(() => {
    openPlatformServices().then(
      (services) => setState({ services }),
      (error) => setState({ error }),
    );
  }, []);

  if (state.error) throw state.error;
  if (!state.services) return null;
  return (
    <AppServicesContext value={state.services}>
      <QueryClientProvider client={state.services.queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
