import { BADGE_CODES, BADGE_TARGETS, type BadgeCode } from '@reading-habit/core/rewards/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReaderServices } from '../../services/readerServices';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { formatTimestamp } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Badge } from './Badge';
import { messages } from './messages';

/** Each count is in the unit of the badge's entry in `BADGE_TARGETS`. */
function getProgressCounts({
  challengeStore,
  rewardStore,
}: ReaderServices): Record<BadgeCode, number> {
  const { activeRun, streak } = challengeStore;
  return {
    firstBook: rewardStore.finishedBookCount,
    streak7: streak,
    firstRoadmap: 0,
    challenge30: activeRun?.length === 30 ? activeRun.loggedDates.length : 0,
    challenge90: activeRun?.length === 90 ? activeRun.loggedDates.length : 0,
    tenBooks: rewardStore.finishedBookCount,
  };
}

function BadgeProgress({ code, count }: { code: BadgeCode; count: number }): ReactElement {
  const target = BADGE_TARGETS[code];
  return (
    <Row>
      <Column grow>
        <ProgressBar percent={(count * 100) / target} label={messages.badges[code].rule} />
      </Column>
      <Text variant="caption" color="muted">
        {messages.badgeProgress(Math.min(count, target), target)}
      </Text>
    </Row>
  );
}

/** Every badge with its rule, and its date if earned or its progress if locked. */
export const BadgeGrid = observer(function BadgeGrid({
  reader,
}: {
  reader: ReaderServices;
}): ReactElement {
  const { badges } = reader.accountStore.account;
  const progressCounts = getProgressCounts(reader);
  return (
    <Row wrap gap="md" align="stretch">
      {BADGE_CODES.map((code) => {
        const earnedBadge = badges.find((badge) => badge.code === code);
        return (
          <Card key={code} style={styles.tile}>
            <Badge code={code} isLocked={!earnedBadge} size={68} nameVariant="label" />
            <Text variant="caption" color="muted" align="center" style={styles.rule}>
              {messages.badges[code].rule}
            </Text>
            {earnedBadge ? (
              <Text variant="captionStrong" color="action" align="center">
                {messages.earnedOn(formatTimestamp(earnedBadge.earnedAt))}
              </Text>
            ) : (
              <BadgeProgress code={code} count={progressCounts[code]} />
            )}
          </Card>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: spacing.md },
  rule: { flexGrow: 1 },
});
