import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { formatLocalDate } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';
import { messages } from './messages';

const STATUS_TONES: Record<ChallengeRun['status'], Tone> = {
  active: 'accent',
  completed: 'action',
  failed: 'neutral',
  abandoned: 'neutral',
};

export function RunHistoryCard({ run }: { run: ChallengeRun }): ReactElement {
  const loggedCount = run.loggedDates.length;
  const progressText = messages.loggedDays(loggedCount, run.length);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {messages.name(run.length)}
        </Text>
        <Tag label={messages.history.statuses[run.status]} tone={STATUS_TONES[run.status]} />
      </Row>
      <ProgressBar color="accent" percent={(loggedCount * 100) / run.length} label={progressText} />
      <Text variant="caption" color="muted">
        {`${progressText} · ${messages.history.started(formatLocalDate(run.startDate))}`}
      </Text>
    </Card>
  );
}
