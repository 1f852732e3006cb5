import type { BookSummary } from '@reading-habit/core/books/contract';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { messages } from './messages';

interface LoggedBookListProps {
  renderBook: (book: BookSummary) => ReactElement;
  /** Leaves out the reader's private books. */
  catalogueOnly?: boolean;
}

/** The books that the reader is reading or wants to read, which a picker offers before a search. */
export const LoggedBookList = observer(function LoggedBookList({
  renderBook,
  catalogueOnly,
}: LoggedBookListProps): ReactElement {
  const logStore = useReader()?.logStore;
  const reads = logStore?.attachBooks([...logStore.readingEntries, ...logStore.wantEntries]) ?? [];
  const items = catalogueOnly ? reads.filter(({ book }) => !isPrivateBookId(book.id)) : reads;
  return (
    <List
      items={items}
      getKey={({ entry }) => entry.id}
      renderItem={({ book }) => renderBook(book)}
      header={items.length > 0 && <SectionHeader title={messages.fromLog} />}
      empty={{ icon: Search, title: messages.promptTitle, message: messages.promptHint }}
    />
  );
});
