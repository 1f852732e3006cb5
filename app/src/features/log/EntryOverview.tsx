import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, type ReactElement } from 'react';
import { RecordCard } from '../records/RecordCard';
import { OwnReviewCard } from '../reviews/OwnReviewCard';
import { ReadAlongActions } from '../thoughts/ReadAlongActions';
import { UnlockBanner } from '../thoughts/UnlockBanner';
import { EntryControls } from './EntryControls';
import type { EntryEditorProps } from './entryProps';
import { EntrySummary } from './EntrySummary';
import { OtherReads } from './OtherReads';
import { RejectedRows } from './RejectedRows';

/** The sections of the entry screen that depend on the entry's fields. */
export const EntryOverview = observer(function EntryOverview(
  props: EntryEditorProps,
): ReactElement {
  const { logStore, entry, book } = props;
  // Saved progress is painted before the sections that do not show it are rendered.
  const deferredEntry = useDeferredValue(entry);
  return (
    <>
      <EntrySummary {...props} entry={deferredEntry} />
      <RejectedRows logStore={logStore} entryId={entry.id} />
      <EntryControls {...props} />
      <UnlockBanner bookId={book.id} />
      <RecordCard {...props} entry={deferredEntry} />
      {entry.status !== 'want' && !isPrivateBookId(book.id) && <OwnReviewCard bookId={book.id} />}
      {entry.status !== 'want' && <ReadAlongActions bookId={book.id} />}
      <OtherReads entries={logStore.listReads(book.id).filter(({ id }) => id !== entry.id)} />
    </>
  );
});
