import type { Account } from '@reading-habit/core/accounts/contract';
import { BADGE_CODES } from '@reading-habit/core/rewards/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { Badge } from './Badge';
import { LevelBar } from './LevelBar';
import { messages } from './messages';

const PREVIEW_BADGE_COUNT = 4;
const BADGE_MIN_WIDTH = 60;

/** The reader's level and a few badges, earned ones first. */
export function RewardsCard({ account }: { account: Account }): ReactElement {
  const earnedCodes = account.badges.map(({ code }) => code);
  const lockedCodes = BADGE_CODES.filter((code) => !earnedCodes.includes(code));
  const growStyle = useGrowStyle(BADGE_MIN_WIDTH);
  return (
    <Card>
      <LevelBar points={account.points} />
      <Row wrap gap="xs" align="flex-start">
        {[...earnedCodes, ...lockedCodes].slice(0, PREVIEW_BADGE_COUNT).map((code) => (
          <Column key={code} style={growStyle}>
            <Badge code={code} isLocked={lockedCodes.includes(code)} />
          </Column>
        ))}
      </Row>
      <Button variant="quiet" label={messages.seeRewards} onPress={() => router.push('/rewards')} />
    </Card>
  );
}
