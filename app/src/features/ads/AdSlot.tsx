import type { ReactElement } from 'react';
import { useAppPorts, type AdBannerProps } from '../../ports';

/** Renders nothing, and so takes no space, unless the entry point handed in an `AdBanner`. */
export function AdSlot({ placement }: AdBannerProps): ReactElement | null {
  const { AdBanner } = useAppPorts();
  return AdBanner ? <AdBanner placement={placement} /> : null;
}
