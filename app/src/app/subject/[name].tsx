import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubjectScreen } from '../../features/books/SubjectScreen';

export default function SubjectRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <SubjectScreen name={name} />;
}
