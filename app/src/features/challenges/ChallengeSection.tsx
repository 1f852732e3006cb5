import { getRunProgress } from '@reading-habit/core/challenges/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { formatRunDay, formatTodayNeed } from './challengeText';
import { messages } from './messages';
import { openChallenges } from './navigation';
import { StreakLabel } from './StreakLabel';
import { WeekStrip } from './WeekStrip';

/** Home's card for the active run and the streak. A reader with no run and no book sees none. */
export const ChallengeSection = observer(function ChallengeSection(): ReactElement | null {
  const reader = useReader();
  if (!reader) return null;
  const { challengeStore, logStore } = reader;
  const { activeRun, countedDates, streak, today } = challengeStore;
  if (!activeRun && !logStore.hasEntries) return null;

  const progress = activeRun && getRunProgress(activeRun, today);
  return (
    <Card onPress={openChallenges}>
      <Row wrap justify="space-between">
        <Text variant="heading">
          {activeRun ? formatRunDay(activeRun, today) : messages.home.title}
        </Text>
        <StreakLabel dayCount={streak} />
      </Row>
      <WeekStrip countedDates={countedDates} today={today} />
      <Text variant="caption" color="muted">
        {formatTodayNeed(challengeStore)}
        {progress?.outlook === 'reachable' && ` ${messages.spareDays(progress.spareDayCount)}.`}
      </Text>
      {!activeRun && (
        <Row gap="xs">
          <Text variant="label" color="action">
            {messages.home.invitation}
          </Text>
          <Icon icon={ChevronRight} size={18} color="action" />
        </Row>
      )}
    </Card>
  );
});
