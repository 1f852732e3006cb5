import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { countDoneSteps } from '@reading-habit/core/roadmaps/rules';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

export function CompletionBar({ roadmap }: { roadmap: Roadmap }): ReactElement {
  const { title, steps, completionPercent } = roadmap;
  return (
    <Column gap="xs">
      <ProgressBar percent={completionPercent} label={messages.completion.label(title)} />
      <Row wrap justify="space-between">
        <Text variant="caption" color="muted">
          {messages.completion.count(countDoneSteps(steps), steps.length)}
        </Text>
        <Text variant="label">{messages.completion.percent(completionPercent)}</Text>
      </Row>
    </Column>
  );
}
