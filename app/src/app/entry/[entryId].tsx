import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryScreen } from '../../features/log/EntryScreen';

export default function EntryRoute(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EntryScreen entryId={entryId} />;
}
