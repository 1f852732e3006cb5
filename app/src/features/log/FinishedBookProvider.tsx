import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useReader } from '../../services/hooks';
import type { EntryEditorProps } from './entryProps';
import { FinishedBookSheet } from './FinishedBookSheet';

type ShowFinishedBook = (finishedBook: EntryEditorProps) => void;

const FinishedBookContext = createContext<ShowFinishedBook | null>(null);

export function useShowFinishedBook(): ShowFinishedBook {
  const showFinishedBook = useContext(FinishedBookContext);
  if (!showFinishedBook) {
    throw new Error('useShowFinishedBook requires a FinishedBookProvider ancestor');
  }
  return showFinishedBook;
}

/** Holds the sheet above every screen, because finishing unmounts the control that caused it. */
export function FinishedBookProvider({ children }: { children: ReactNode }): ReactElement {
  const [finishedBook, setFinishedBook] = useState<EntryEditorProps | null>(null);
  const isSameReader = useReader()?.logStore === finishedBook?.logStore;
  return (
    <FinishedBookContext value={setFinishedBook}>
      {children}
      {finishedBook && isSameReader && (
        <FinishedBookSheet {...finishedBook} onClose={() => setFinishedBook(null)} />
      )}
    </FinishedBookContext>
  );
}
