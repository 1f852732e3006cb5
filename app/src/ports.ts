import { createContext, useContext, type ComponentType } from 'react';

export interface AdBannerProps {
  placement: 'home' | 'feed';
}

/** What an entry point hands to the app. */
export interface AppPorts {
  /** Without it, ad slots take no space. */
  AdBanner?: ComponentType<AdBannerProps>;
  /** Registers with a push service in place of the phone's own, and shows its messages. */
  PushClient?: ComponentType;
}

export const AppPortsContext = createContext<AppPorts>({});

export function useAppPorts(): AppPorts {
  return useContext(AppPortsContext);
}
