import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { getRunProgress } from '@reading-habit/core/challenges/rules';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DetailLine } from '../../ui/DetailLine';
import { formatLocalDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useGrowStyle } from '../../ui/useGrowStyle';
import type { ChallengeStore } from './ChallengeStore';
import { formatTodayNeed } from './challengeText';
import { LogDayButtons } from './LogDayButtons';
import { messages } from './messages';
import { ProgressRing } from './ProgressRing';
import { RunCalendar } from './RunCalendar';
import { StreakLabel } from './StreakLabel';

const TEXT_MIN_WIDTH = 120;

interface ActiveRunCardProps {
  challengeStore: ChallengeStore;
  run: ChallengeRun;
  onStartFresh: () => void;
}

export const ActiveRunCard = observer(function ActiveRunCard({
  challengeStore,
  run,
  onStartFresh,
}: ActiveRunCardProps): ReactElement {
  const { today, streak } = challengeStore;
  const { spareDayCount, outlook } = getRunProgress(run, today);
  const deadline = messages.endsBy(formatLocalDate(run.endDate, 'short'));
  const growStyle = useGrowStyle(TEXT_MIN_WIDTH);
  return (
    <Card>
      <Row wrap gap="lg">
        <ProgressRing run={run} />
        <Column gap="xs" style={growStyle}>
          <Text variant="title" headingLevel={2}>
            {messages.name(run.length)}
          </Text>
          <StreakLabel dayCount={streak} />
          <DetailLine details={[messages.spareDays(spareDayCount), deadline]} />
        </Column>
      </Row>
      <Text>{formatTodayNeed(challengeStore)}</Text>
      {outlook !== 'unreachable' && <LogDayButtons run={run} today={today} />}
      {outlook !== 'reachable' && (
        <Button
          variant="quiet"
          icon={Sunrise}
          label={messages.freshStart.action}
          onPress={onStartFresh}
        />
      )}
      <RunCalendar run={run} today={today} />
    </Card>
  );
});
