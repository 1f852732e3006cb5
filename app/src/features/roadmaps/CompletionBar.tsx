import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { calculateCompletionPercent, countDoneSteps } from '@reading-habit/core/roadmaps/rules';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

interface CompletionBarProps {
  title: string;
  steps: TrackedStep[];
}

export function CompletionBar({ title, steps }: CompletionBarProps): ReactElement {
  const completionPercent = calculateCompletionPercent(steps);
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
