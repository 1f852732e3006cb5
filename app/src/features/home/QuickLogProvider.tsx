import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { QuickLogHost } from '../log/QuickLogHost';

type OpenQuickLog = (entryId: string) => void;

const QuickLogContext = createContext<OpenQuickLog | null>(null);

export function useOpenQuickLog(): OpenQuickLog {
  const openQuickLog = useContext(QuickLogContext);
  if (!openQuickLog) throw new Error('useOpenQuickLog requires a QuickLogProvider ancestor');
  return openQuickLog;
}

/** Holds the sheet above the cards, because a sync that reorders the books unmounts them. */
export function QuickLogProvider({ children }: { children: ReactNode }): ReactElement {
  const [entryId, setEntryId] = useState<string | null>(null);
  const closeSheet = useCallback(() => setEntryId(null), []);
  return (
    <QuickLogContext value={setEntryId}>
      {children}
      {entryId !== null && <QuickLogHost entryId={entryId} onClose={closeSheet} />}
    </QuickLogContext>
  );
}
