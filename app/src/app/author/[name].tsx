import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthorScreen } from '../../features/books/AuthorScreen';

export default function AuthorRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <AuthorScreen name={name} />;
}
