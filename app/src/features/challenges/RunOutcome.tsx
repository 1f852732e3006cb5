import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { formatLocalDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { ProgressRing } from './ProgressRing';

function formatOutcome(run: ChallengeRun): { title: string; message: string } {
  const { outcome } = messages;
  if (run.status === 'failed') {
    const endDate = formatLocalDate(run.endDate, 'dayMonth');
    return { title: outcome.failedTitle, message: outcome.failedMessage(run.length, endDate) };
  }
  // Only the server sets `completedAt`, so without it the completion is a preview.
  const message = run.completedAt ? outcome.completedMessage : outcome.unsyncedMessage;
  return { title: outcome.completedTitle(run.length), message };
}

/** How a completed or failed run ended. */
export function RunOutcome({ run }: { run: ChallengeRun }): ReactElement {
  const { title, message } = formatOutcome(run);
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing run={run} />
        <Column grow gap="xs">
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
