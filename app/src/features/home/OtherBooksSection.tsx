import { compareShallow, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/SectionHeader';
import { EntryCard } from '../log/EntryCard';
import { openLog } from '../log/navigation';
import { getFeaturedEntry } from './featuredEntry';
import { INITIAL_ENTRY_COUNT } from './homeSnapshot';
import { messages } from './messages';
import { ReadingCard } from './ReadingCard';

const ENTRY_COUNT_INCREMENT = 5;

/** The other books in progress or, without any, the books that the reader wants to read. */
export const OtherBooksSection = observer(function OtherBooksSection(): ReactElement | null {
  const reader = useReader();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  if (!reader) return null;

  const { logStore } = reader;
  // A computed, so that progress in the featured book does not render this section.
  const otherReading = computed(
    () => logStore.readingEntries.filter((entry) => entry !== getFeaturedEntry(reader)),
    { equals: compareShallow },
  ).get();
  const isReadingSeveral = otherReading.length > 0;
  const entries = (isReadingSeveral ? otherReading : logStore.wantEntries).slice(0, visibleCount);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={isReadingSeveral ? messages.alsoReading : messages.upNext}
        action={{ label: messages.seeAll, onPress: openLog }}
      />
      {entries.map((entry) => {
        const book = logStore.getBook(entry.bookId);
        if (!book) return null;
        if (!isReadingSeveral) return <EntryCard key={entry.id} entry={entry} book={book} />;
        return (
          <ReadingCard key={entry.id} isSecondary logStore={logStore} entry={entry} book={book} />
        );
      })}
      {otherReading.length > visibleCount && (
        <Button
          variant="text"
          label={messages.showMore}
          onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_INCREMENT)}
        />
      )}
    </>
  );
});
