import type { BookSummary } from '@reading-habit/core/books/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useRoadmapForecast } from '../pace/useRoadmapForecast';
import { RerouteButton } from '../reroute/RerouteButton';
import { useTrackedSteps } from './progress';
import { StepCard } from './StepCard';
import { StepRail, StepRailItem } from './StepRail';
import type { MyRoadmap } from './useMyRoadmaps';

interface RoadmapStepsProps {
  roadmap: MyRoadmap;
  /** The viewer does not follow the roadmap, so no step is planned or can be rerouted. */
  isPreview?: boolean;
  onPressBook: (book: BookSummary) => void;
  renderStepFooter?: (index: number) => ReactNode;
}

/** The steps, with statuses and arrival dates from the viewer's own log. */
export const RoadmapSteps = observer(function RoadmapSteps({
  roadmap,
  isPreview,
  onPressBook,
  renderStepFooter,
}: RoadmapStepsProps): ReactElement {
  const steps = useTrackedSteps(roadmap.steps);
  const { arrivalTextByBookId } = useRoadmapForecast(steps);
  return (
    <StepRail>
      {steps.map((step, index) => (
        <StepRailItem key={step.bookId} step={step} index={index}>
          <StepCard
            step={step}
            status={isPreview && step.status === 'planned' ? undefined : step.status}
            detail={arrivalTextByBookId.get(step.bookId)}
            onPress={() => onPressBook(step.book)}
          >
            {renderStepFooter?.(index)}
          </StepCard>
          {!isPreview && step.status === 'planned' && (
            <RerouteButton roadmapId={roadmap.id} book={step.book} />
          )}
        </StepRailItem>
      ))}
    </StepRail>
  );
});
