import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SeriesScreen } from '../../features/books/SeriesScreen';

export default function SeriesRoute(): ReactElement {
  const { name, author } = useLocalSearchParams<{ name: string; author?: string }>();
  return <SeriesScreen name={name} author={author} />;
}
