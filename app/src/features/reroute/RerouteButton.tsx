import type { BookSummary } from '@reading-habit/core/books/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { messages } from './messages';
import { ReroutePrompt } from './ReroutePrompt';

interface RerouteButtonProps {
  roadmapId: string;
  book: BookSummary;
}

/** Shown under a step while its book is dropped, which covers drops made offline or elsewhere. */
export const RerouteButton = observer(function RerouteButton({
  roadmapId,
  book,
}: RerouteButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const entry = useReader()?.logStore.getLatestEntry(book.id);
  if (entry?.status !== 'dropped') return null;
  return (
    <>
      <Button
        variant="text"
        icon={Signpost}
        label={messages.action}
        aria-label={messages.actionLabel(book.title)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReroutePrompt book={book} initialRoadmapId={roadmapId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
});
