import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookScreen } from '../../features/books/BookScreen';

export default function BookRoute(): ReactElement {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  return <BookScreen key={bookId} bookId={bookId} />;
}
