import { action, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlayProps';

/** The page's open overlays, topmost last. */
const openOverlayIds = observable.array<string>();

export const Overlay = observer(function Overlay({
  label,
  onRequestClose,
  children,
}: OverlayProps): ReactElement {
  const id = useId();
  useEffect(() => {
    runInAction(() => openOverlayIds.push(id));
    return action(() => {
      openOverlayIds.remove(id);
    });
  }, [id]);

  // Read while rendering: Modal reads it too late when a child has `autoFocus`.
  const [trigger] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (trigger instanceof HTMLElement) queueMicrotask(() => restoreFocus(trigger));
    },
    [trigger],
  );

  // A covered Modal loses its role but keeps `aria-modal`, which is invalid unless it is hidden.
  const isCovered = openOverlayIds.slice(0, -1).includes(id);
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
});

function restoreFocus(trigger: HTMLElement): void {
  if (document.activeElement === document.body) trigger.focus({ preventScroll: true });
}
