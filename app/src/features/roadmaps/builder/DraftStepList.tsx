import type { Step, TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ReorderableList, ReorderControls, type ScrollableRef } from '../../../ui/ReorderableList';
import { openBook } from '../../books/navigation';
import { useRoadmapForecast } from '../../pace/useRoadmapForecast';
import { messages } from '../messages';
import { useTrackedSteps } from '../progress';
import { StepCard } from '../StepCard';
import { StepRail, StepRailItem } from '../StepRail';

interface DraftStepListProps {
  steps: Step[];
  scrollableRef: ScrollableRef;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenMenu: (step: Step) => void;
}

export const DraftStepList = observer(function DraftStepList({
  steps,
  scrollableRef,
  onMove,
  onOpenMenu,
}: DraftStepListProps): ReactElement {
  const trackedSteps = useTrackedSteps(steps);
  const { arrivalTextByBookId } = useRoadmapForecast(steps);

  function renderStep(step: TrackedStep, index: number): ReactElement {
    return (
      <StepRailItem step={step} index={index}>
        <StepCard
          step={step}
          status={step.status === 'planned' ? undefined : step.status}
          detail={arrivalTextByBookId.get(step.bookId)}
          onPress={() => openBook(step.bookId)}
          trailing={
            <ReorderControls
              menuLabel={messages.builder.options(step.book.title)}
              onOpenMenu={() => onOpenMenu(step)}
            />
          }
        />
      </StepRailItem>
    );
  }

  return (
    <StepRail>
      <ReorderableList
        items={trackedSteps}
        getKey={({ bookId }) => bookId}
        renderItem={renderStep}
        scrollableRef={scrollableRef}
        onMove={onMove}
      />
    </StepRail>
  );
});
