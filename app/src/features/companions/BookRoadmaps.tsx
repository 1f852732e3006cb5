import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { SectionHeader } from '../../ui/SectionHeader';
import { messages } from './messages';
import { SharedRoadmapCard } from './SharedRoadmapCard';

const PAGE_SIZE = 3;

/** The published roadmaps that hold a catalogue book. Most books have none, so it has no skeleton. */
export function BookRoadmaps({ bookId }: { bookId: string }): ReactElement | null {
  const list = useApiList('listBookRoadmaps', { bookId, limit: PAGE_SIZE });
  if (list.items.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={messages.book.title} />
      {list.items.map((roadmap) => (
        <SharedRoadmapCard key={roadmap.id} roadmap={roadmap} />
      ))}
      {list.isError && <Banner tone="danger" message={messages.book.failed} />}
      {list.hasMore && (
        <Button
          variant="text"
          label={messages.book.more}
          loading={list.isLoadingMore}
          disabled={list.isOffline}
          onPress={list.onLoadMore}
        />
      )}
    </Column>
  );
}
