import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComposeScreen } from '../features/posts/compose/ComposeScreen';

export default function ComposeRoute(): ReactElement {
  const { bookId, roadmapId } = useLocalSearchParams<{ bookId?: string; roadmapId?: string }>();
  return <ComposeScreen bookId={bookId} roadmapId={roadmapId} />;
}
