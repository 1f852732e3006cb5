import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { findCurrentStep } from '@reading-habit/core/roadmaps/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { openSharedRoadmap } from '../companions/navigation';
import { CompletionBar } from './CompletionBar';
import { CoverStack } from './CoverStack';
import { messages } from './messages';
import { openRoadmap } from './navigation';
import { useTrackedSteps } from './progress';
import { isJoinedRoadmap, type MyRoadmap } from './useMyRoadmaps';

export const RoadmapCard = observer(function RoadmapCard({
  roadmap,
}: {
  roadmap: MyRoadmap;
}): ReactElement {
  const steps = useTrackedSteps(roadmap.steps);
  const sharingText = describeSharing(roadmap);
  const openScreen = isJoinedRoadmap(roadmap) ? openSharedRoadmap : openRoadmap;
  return (
    <Card onPress={() => openScreen(roadmap.id)}>
      <Row gap="md">
        <CoverStack steps={steps} coverWidth={56} />
        <Column grow gap="sm">
          <Column>
            {sharingText && (
              <Text variant="overline" color="muted" numberOfLines={1}>
                {sharingText}
              </Text>
            )}
            <Text variant="heading">{roadmap.title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {describeCurrentStep(steps)}
            </Text>
          </Column>
          <CompletionBar title={roadmap.title} steps={steps} />
        </Column>
      </Row>
    </Card>
  );
});

function describeSharing(roadmap: MyRoadmap): string | null {
  if (isJoinedRoadmap(roadmap)) return messages.list.joined(roadmap.author.nickname);
  return roadmap.isPublished ? messages.list.published : null;
}

function describeCurrentStep(steps: TrackedStep[]): string {
  const step = findCurrentStep(steps);
  if (!step) return messages.list.complete;
  const { title } = step.book;
  return step.status === 'reading' ? messages.list.reading(title) : messages.list.next(title);
}
