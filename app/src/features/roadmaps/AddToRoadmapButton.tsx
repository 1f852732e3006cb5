import type { BookSummary } from '@reading-habit/core/books/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useRequireReader } from '../auth/useRequireReader';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { RoadmapPicker } from './RoadmapPicker';

interface AddToRoadmapButtonProps {
  book: BookSummary;
  grow?: boolean;
}

export function AddToRoadmapButton({ book, grow }: AddToRoadmapButtonProps): ReactElement {
  const requireReader = useRequireReader();
  const [isOpen, setIsOpen] = useState(false);

  function startRoadmap(): void {
    setIsOpen(false);
    openNewRoadmap({ firstBookId: book.id });
  }

  return (
    <>
      <Button
        variant="quiet"
        grow={grow}
        label={messages.picker.title}
        onPress={() => requireReader(() => setIsOpen(true))}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        compact
        title={messages.picker.title}
        onClose={() => setIsOpen(false)}
        footer={<Button icon={Plus} label={messages.picker.startNew} onPress={startRoadmap} />}
      >
        <RoadmapPicker bookId={book.id} onAdded={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
