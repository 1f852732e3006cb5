import type { LocalDate } from '@reading-habit/core/dates';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { QuickLogSheet } from './QuickLogSheet';

interface QuickLogHostProps {
  entryId: string;
  date?: LocalDate;
  onClose: () => void;
}

/** Shows the quick log of one entry, whichever book a sync makes the current one meanwhile. */
export const QuickLogHost = observer(function QuickLogHost({
  entryId,
  ...sheetProps
}: QuickLogHostProps): ReactElement | null {
  const logStore = useReader()?.logStore;
  // A save closes the sheet, which then unmounts without rendering the saved entry first.
  const entry = useDeferredValue(logStore?.getEntry(entryId));
  const book = entry && logStore?.getBook(entry.bookId);
  if (!logStore || !entry || !book) return null;
  return <QuickLogSheet logStore={logStore} entry={entry} book={book} {...sheetProps} />;
});
