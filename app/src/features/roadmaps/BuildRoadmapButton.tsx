import type { BookSummary } from '@reading-habit/core/books/contract';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useRequireReader } from '../auth/useRequireReader';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';

export function BuildRoadmapButton({ book }: { book: BookSummary }): ReactElement {
  const requireReader = useRequireReader();
  return (
    <Button
      variant="quiet"
      icon={Route}
      label={messages.buildFromBook}
      onPress={() => requireReader(() => openNewRoadmap({ sourceBookId: book.id }))}
    />
  );
}
