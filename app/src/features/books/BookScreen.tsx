import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { CorrectBookButton } from '../catalogueEditing/CorrectBookButton';
import { BookRoadmaps } from '../companions/BookRoadmaps';
import { WantToReadButton } from '../log/WantToReadButton';
import { WritePostButton } from '../posts/WritePostButton';
import { PrivateBookActions } from '../privateBooks/PrivateBookActions';
import { BookAbout } from './BookAbout';
import { BookActions } from './BookActions';
import { BookDiscussion } from './BookDiscussion';
import { BookHero } from './BookHero';
import { BookStats } from './BookStats';
import { BookUnavailable } from './BookUnavailable';
import { messages } from './messages';
import { ShareBookButton } from './ShareBookButton';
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
      {isPrivate ? (
        <Banner icon={Lock} message={messages.privateBook} />
      ) : (
        <BookStats detail={detail} />
      )}
      <BookActions book={book} />
      <BookAbout book={book} description={detail?.description} otherTitles={detail?.otherTitles} />
      {isPrivate ? <WritePostButton bookId={bookId} /> : <BookRoadmaps bookId={bookId} />}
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
        overview
      ) : (
        <BookDiscussion
          bookId={bookId}
          reviewCount={detail?.reviewCount}
          header={overview}
          onRefreshHeader={refetchBook}
        />
      )}
    </Screen>
  );
});
