import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewThoughtScreen } from '../../../features/thoughts/NewThoughtScreen';

export default function NewThoughtRoute(): ReactElement {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  return <NewThoughtScreen bookId={bookId} />;
}
