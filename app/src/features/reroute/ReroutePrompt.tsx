import type { BookSummary } from '@reading-habit/core/books/contract';
import type { DropReason } from '@reading-habit/core/reroute/rules';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { formatShortTitle } from '../books/bookText';
import { CopyRoadmapButton } from '../companions/CopyRoadmapButton';
import { openRoadmap } from '../roadmaps/navigation';
import { RoadmapChips } from '../roadmaps/RoadmapChips';
import { isJoinedRoadmap, useMyRoadmaps, type MyRoadmap } from '../roadmaps/useMyRoadmaps';
import { DropReasonPicker } from './DropReasonPicker';
import { messages } from './messages';
import { RerouteSuggestions } from './RerouteSuggestions';

interface ReroutePromptProps {
  /** The dropped book. */
  book: BookSummary;
  /** The roadmap on the screen under the sheet. Any other is opened once it is rerouted. */
  initialRoadmapId?: string;
  onClose: () => void;
}

/** Asks why a book was dropped and offers a reroute. It closes unseen if no roadmap holds the book. */
export function ReroutePrompt({
  book,
  initialRoadmapId,
  onClose,
}: ReroutePromptProps): ReactElement | null {
  const { items, isLoading, isOffline } = useMyRoadmaps();
  const [roadmapId, setRoadmapId] = useState(initialRoadmapId);
  const [selectedReason, setSelectedReason] = useState<DropReason | null>(null);
  const roadmaps = items.filter(({ steps }) => steps.some(({ bookId }) => bookId === book.id));
  const selectedRoadmap = roadmaps.find(({ id }) => id === roadmapId) ?? roadmaps[0];

  const hasNoRoadmap = !isLoading && !selectedRoadmap;
  useEffect(() => {
    if (hasNoRoadmap) onClose();
  }, [hasNoRoadmap, onClose]);
  if (!selectedRoadmap) return null;

  function showReroutedRoadmap(reroutedId: string): void {
    onClose();
    if (reroutedId !== initialRoadmapId) openRoadmap(reroutedId);
  }

  function renderOffer(roadmap: MyRoadmap, reason: DropReason): ReactElement {
    if (isOffline) return <Banner icon={WifiOff} message={messages.offline} />;
    if (isJoinedRoadmap(roadmap)) {
      return (
        <>
          <Text color="muted">{messages.needsCopy(roadmap.author.nickname)}</Text>
          <CopyRoadmapButton roadmapId={roadmap.id} onCopied={setRoadmapId} />
        </>
      );
    }
    const drop = { roadmapId: roadmap.id, droppedBookId: book.id, reason };
    return (
      <>
        {roadmap.isPublished && <Banner message={messages.published} />}
        <RerouteSuggestions drop={drop} onRerouted={showReroutedRoadmap} />
      </>
    );
  }

  const formatTitle = selectedReason ? messages.reasons[selectedReason].title : messages.question;
  const footerAction = selectedReason
    ? { label: messages.back, onPress: () => setSelectedReason(null) }
    : { label: messages.keep, onPress: onClose };
  return (
    <Sheet
      visible
      title={formatTitle(formatShortTitle(book.title))}
      onClose={onClose}
      footer={<Button variant="text" {...footerAction} />}
    >
      {selectedReason ? (
        renderOffer(selectedRoadmap, selectedReason)
      ) : (
        <>
          <Text color="muted">{messages.introduction(selectedRoadmap.title)}</Text>
          <RoadmapChips
            label={messages.roadmapLabel}
            roadmaps={roadmaps}
            selectedId={selectedRoadmap.id}
            onSelect={setRoadmapId}
          />
          <DropReasonPicker onPick={setSelectedReason} />
        </>
      )}
    </Sheet>
  );
}
