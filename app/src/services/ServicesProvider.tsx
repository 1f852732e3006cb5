import { QueryClientProvider } from '@tanstack/react-query';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { trackConnectivity } from '../device/connectivity';
import { requestPersistentStorage } from '../device/persistentStorage';
import { createPlatformDevice } from '../device/platformDevice';
import { IsHomeOnlyContext } from '../navigation/RouteGate';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { openAppServices, type AppServices } from './appServices';
import { ConnectivityStore } from './ConnectivityStore';
import { AppServicesContext } from './hooks';

interface Launch {
  services: AppServices;
  /** Starts the work that would have delayed the first paint. */
  reportFirstPaint: () => void;
}

async function launchServices(): Promise<Launch> {
  let reportFirstPaint = (): void => undefined;
  const firstPaint = new Promise<void>((resolve) => (reportFirstPaint = resolve));
  const connectivity = new ConnectivityStore();
  trackConnectivity(connectivity);
  const services = await openAppServices(createPlatformDevice(), connectivity, firstPaint);
  when(() => services.sessionStore.reader !== null, requestPersistentStorage);
  return { services, reportFirstPaint };
}

function MountEffect({ onMount }: { onMount: () => void }): null {
  useEffect(() => onMount(), [onMount]);
  return null;
}

/** Renders `children` once the stored session has been read from the device. */
export const ServicesProvider = observer(function ServicesProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const [state, setState] = useState<{ launch?: Launch; error?: unknown }>({});
  useEffect(() => {
    launchServices().then(
      (launch) => setState({ launch }),
      (error) => setState({ error }),
    );
  }, []);

  if (state.error) throw state.error;
  if (!state.launch) return null;
  const { services, reportFirstPaint } = state.launch;
  const logStore = services.sessionStore.reader?.logStore;
  if (logStore?.loadError) throw logStore.loadError;
  return (
    <AppServicesContext value={services}>
      <IsHomeOnlyContext value={logStore?.isComplete === false}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </IsHomeOnlyContext>
      <AfterFirstPaint>
        <MountEffect onMount={reportFirstPaint} />
      </AfterFirstPaint>
    </AppServicesContext>
  );
});
