import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that what surrounds them is drawn first. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
