import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { messages } from './messages';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Delete review". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question, and resolves to false if it is cancelled or dismissed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm() requires a ConfirmProvider ancestor');
  return confirm;
}

/** Shows confirmation requests one at a time, in the order in which they were made. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<ConfirmRequest[]>([]);
  const [request] = queue;

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((current) => [...current, { ...options, resolve }]));
  }, []);

  function settleRequest(isConfirmed: boolean): void {
    setQueue((current) => current.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet visible title={request.title} onClose={() => settleRequest(false)}>
          {request.message ? <Text color="muted">{request.message}</Text> : null}
          <Button
            variant={request.destructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => settleRequest(true)}
          />
          <Button
            variant="quiet"
            label={request.cancelLabel ?? messages.cancel}
            onPress={() => settleRequest(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
