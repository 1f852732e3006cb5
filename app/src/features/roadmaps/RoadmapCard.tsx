import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { findCurrentStep } from '@reading-habit/core/roadmaps/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CompletionBar } from './CompletionBar';
import { CoverStack } from './CoverStack';
import { messages } from './messages';
import { openRoadmap } from './navigation';
import { useTrackedRoadmap } from './progress';

export const RoadmapCard = observer(function RoadmapCard(props: {
  roadmap: Roadmap;
}): ReactElement {
  const roadmap = useTrackedRoadmap(props.roadmap);
  return (
    <Card onPress={() => openRoadmap(roadmap.id)}>
      <Row gap="md">
        <CoverStack steps={roadmap.steps} coverWidth={56} />
        <Column grow gap="sm">
          <Column>
            <Text variant="heading">{roadmap.title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {describeCurrentStep(roadmap)}
            </Text>
          </Column>
          <CompletionBar roadmap={roadmap} />
        </Column>
      </Row>
    </Card>
  );
});

function describeCurrentStep({ steps }: Roadmap): string {
  const step = findCurrentStep(steps);
  if (!step) return messages.list.complete;
  const { title } = step.book;
  return step.status === 'reading' ? messages.list.reading(title) : messages.list.next(title);
}
