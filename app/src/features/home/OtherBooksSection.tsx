import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { SectionHeader } from '../../ui/SectionHeader';
import { EntryCard } from '../log/EntryCard';
import { openLog } from '../log/navigation';
import { messages } from './messages';

const MAX_ENTRY_COUNT = 2;

/** The other books in progress or, without any, the books that the reader wants to read. */
export const OtherBooksSection = observer(function OtherBooksSection(): ReactElement | null {
  const logStore = useReader()?.logStore;
  if (!logStore) return null;

  const { reading, want } = logStore.entriesByStatus;
  const isReadingSeveral = reading.length > 1;
  const entries = (isReadingSeveral ? reading.slice(1) : want).slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={isReadingSeveral ? messages.alsoReading : messages.upNext}
        action={{ label: messages.seeAll, onPress: openLog }}
      />
      {entries.map((entry) => {
        const book = logStore.getBook(entry.bookId);
        return book && <EntryCard key={entry.id} entry={entry} book={book} />;
      })}
    </>
  );
});
