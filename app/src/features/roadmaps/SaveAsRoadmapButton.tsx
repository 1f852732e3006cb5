import type { BookSummary } from '@reading-habit/core/books/contract';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useRequireReader } from '../auth/useRequireReader';
import { useSaveRoadmap } from './builder/useSaveRoadmap';
import { messages } from './messages';
import { openRoadmap } from './navigation';

interface SaveAsRoadmapButtonProps {
  title: string;
  books: BookSummary[];
}

/** Saves a list of books as a roadmap of the reader's own, and opens it. */
export function SaveAsRoadmapButton({ title, books }: SaveAsRoadmapButtonProps): ReactElement {
  const requireReader = useRequireReader();
  const { saveRoadmap, isSaving } = useSaveRoadmap({}, ({ id }) => openRoadmap(id));
  const steps = books.map((book) => ({ bookId: book.id, reason: null, isRelated: false, book }));
  return (
    <Button
      variant="quiet"
      icon={Route}
      label={messages.saveAsRoadmap}
      loading={isSaving}
      onPress={() => requireReader(() => saveRoadmap({ title, steps }))}
    />
  );
}
