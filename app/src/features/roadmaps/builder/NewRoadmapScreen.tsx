import { MIN_GENERATED_STEPS } from '@reading-habit/core/roadmaps/rules';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../services/useApiQuery';
import { messages } from '../messages';
import type { NewRoadmapParams } from '../navigation';
import { useRecommenderQuery } from '../useRecommenderQuery';
import { getDefaultTitle } from './defaultTitle';
import { createStep } from './draft';
import { PendingBuilder } from './PendingBuilder';
import { RoadmapBuilder } from './RoadmapBuilder';

export function NewRoadmapScreen({ sourceBookId, firstBookId }: NewRoadmapParams): ReactElement {
  const [isManual, setIsManual] = useState(false);
  if (sourceBookId && !isManual) {
    return <GeneratedBuilder bookId={sourceBookId} onBuildByHand={() => setIsManual(true)} />;
  }
  const bookId = sourceBookId ?? firstBookId;
  if (bookId) return <ManualBuilder bookId={bookId} />;
  return <RoadmapBuilder initialContent={{ title: getDefaultTitle(), steps: [] }} />;
}

interface GeneratedBuilderProps {
  bookId: string;
  onBuildByHand: () => void;
}

function GeneratedBuilder({ bookId, onBuildByHand }: GeneratedBuilderProps): ReactElement {
  const query = useRecommenderQuery('generateRoadmap', { bookId });
  if (!query.data) {
    const message = messages.generation.inProgress;
    return <PendingBuilder query={query} loadingMessage={message} onBuildByHand={onBuildByHand} />;
  }

  const { steps } = query.data;
  const sourceBook = steps.find((step) => step.bookId === bookId)?.book;
  const hasTooFewSteps = steps.length < MIN_GENERATED_STEPS;
  return (
    <RoadmapBuilder
      sourceBookId={bookId}
      initialContent={{ title: getDefaultTitle(sourceBook), steps }}
      relatedToBookId={hasTooFewSteps ? bookId : undefined}
      notice={hasTooFewSteps ? messages.relatedBooks.tooFewSteps : undefined}
    />
  );
}

function ManualBuilder({ bookId }: { bookId: string }): ReactElement {
  const query = useApiQuery('getBook', { bookId }, { persist: true });
  if (!query.data) return <PendingBuilder query={query} />;
  return (
    <RoadmapBuilder
      initialContent={{ title: getDefaultTitle(query.data), steps: [createStep(query.data)] }}
      relatedToBookId={bookId}
    />
  );
}
