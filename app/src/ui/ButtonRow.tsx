import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';

/** Lays out `<Button grow>` side by side, or stacked when large text leaves them too little width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}
