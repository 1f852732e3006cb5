import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { joinDetails } from '../books/bookText';
import { CoverStack } from '../roadmaps/CoverStack';
import { messages as roadmapMessages } from '../roadmaps/messages';
import { messages } from './messages';
import { openSharedRoadmap } from './navigation';

export function SharedRoadmapCard({ roadmap }: { roadmap: SharedRoadmap }): ReactElement {
  const { id, title, author, steps, companionCount } = roadmap;
  const companionText = companionCount > 0 ? messages.companionCount(companionCount) : null;
  return (
    <Card onPress={() => openSharedRoadmap(id)}>
      <Row gap="md">
        <CoverStack steps={steps} coverWidth={44} />
        <Column grow>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {messages.byline(author.nickname)}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails([roadmapMessages.bookCount(steps.length), companionText])}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
