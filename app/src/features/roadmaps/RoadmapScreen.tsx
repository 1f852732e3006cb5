import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openBook } from '../books/navigation';
import { useRoadmapForecast } from '../pace/useRoadmapForecast';
import { CompletionBar } from './CompletionBar';
import { DeleteRoadmapButton } from './DeleteRoadmapButton';
import { messages } from './messages';
import { openRoadmapEditor } from './navigation';
import { NextStepButton } from './NextStepButton';
import { useTrackedRoadmap } from './progress';
import { RoadmapTotals } from './RoadmapTotals';
import { StepCard } from './StepCard';
import { StepRail, StepRailItem } from './StepRail';

export const RoadmapScreen = observer(function RoadmapScreen(props: {
  roadmap: Roadmap;
}): ReactElement {
  const roadmap = useTrackedRoadmap(props.roadmap);
  const { id, title, steps } = roadmap;
  const { arrivalTextByBookId } = useRoadmapForecast(steps);
  return (
    <Screen
      title={title}
      hideTitle
      actions={
        <>
          <DeleteRoadmapButton roadmapId={id} />
          <IconButton
            icon={Pencil}
            label={messages.editRoadmap}
            onPress={() => openRoadmapEditor(id)}
          />
        </>
      }
      footer={<NextStepButton steps={steps} />}
    >
      <Column gap="xs">
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
        <RoadmapTotals steps={steps} />
      </Column>
      <CompletionBar roadmap={roadmap} />
      {roadmap.completionPercent === 100 && (
        <Banner tone="action" icon={Trophy} message={messages.detail.complete} />
      )}
      <StepRail>
        {steps.map((step, index) => (
          <StepRailItem key={step.bookId} step={step} index={index}>
            <StepCard
              step={step}
              status={step.status}
              detail={arrivalTextByBookId.get(step.bookId)}
              onPress={() => openBook(step.bookId)}
            />
          </StepRailItem>
        ))}
      </StepRail>
    </Screen>
  );
});
