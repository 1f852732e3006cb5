import { getLevelProgress } from '@reading-habit/core/rewards/rules';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

/** The level that `points` gives, and the progress to the next. */
export function LevelBar({ points }: { points: number }): ReactElement {
  const { level, pointsToNextLevel, percent } = getLevelProgress(points);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {messages.level(level)}
        </Text>
        <Text variant="caption" color="muted">
          {messages.pointsToLevel(pointsToNextLevel, level + 1)}
        </Text>
      </Row>
      <ProgressBar percent={percent} label={messages.levelProgress(level + 1)} />
    </Column>
  );
}
