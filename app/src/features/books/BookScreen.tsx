import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { CorrectBookButton } from '../catalogueEditing/CorrectBookButton';
import { WantToReadButton } from '../log/WantToReadButton';
import { WritePostButton } from '../posts/WritePostButton';
import { PrivateBookActions } from '../privateBooks/PrivateBookActions';
import { BookActions } from './BookActions';
import { BookDescription } from './BookDescription';
import { BookFactRow } from './BookFactRow';
import { listBookFacts } from './bookFacts';
import { BookHero } from './BookHero';
import { BookStats } from './BookStats';
import { BookTabs } from './BookTabs';
import { BookUnavailable } from './BookUnavailable';
import { messages } from './messages';
import { ShareBookButton } from './ShareBookButton';
import { SubjectChips } from './SubjectChips';
import { useBook } from './useBook';

export const BookScreen = observer(function BookScreen({
  bookId,
}: {
  bookId: string;
}): ReactElement {
  const { book, detail, error, refetchBook } = useBook(bookId);
  if (!book) {
    return (
      <Screen title={messages.book}>
        <BookUnavailable error={error} onRetry={refetchBook} />
      </Screen>
    );
  }

  const isPrivate = detail?.isPrivate ?? isPrivateBookId(bookId);
  const overview = (
    <>
      <BookHero book={book} />
      {detail?.description ? <BookDescription text={detail.description} /> : null}
      {isPrivate ? (
        <Banner icon={Lock} message={messages.privateBook} />
      ) : (
        <BookStats detail={detail} />
      )}
      <BookActions book={book} />
    </>
  );

  return (
    <Screen
      hideTitle
      title={book.title}
      scroll={isPrivate}
      actions={
        <>
          <WantToReadButton book={book} />
          {!isPrivate && detail && <CorrectBookButton book={detail} />}
          {isPrivate ? <PrivateBookActions bookId={bookId} /> : <ShareBookButton book={book} />}
        </>
      }
    >
      {isPrivate ? (
        <>
          {overview}
          <WritePostButton bookId={bookId} />
          <SubjectChips subjects={book.subjects} />
          {listBookFacts(book).map((fact) => (
            <BookFactRow key={fact.label} {...fact} />
          ))}
        </>
      ) : (
        <BookTabs book={book} detail={detail} header={overview} onRefreshHeader={refetchBook} />
      )}
    </Screen>
  );
});
