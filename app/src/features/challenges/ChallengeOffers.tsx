import { CHALLENGE_LENGTHS, type ChallengeLength } from '@reading-habit/core/challenges/contract';
import { getAwardCode } from '@reading-habit/core/challenges/rules';
import { POINTS_BY_REASON } from '@reading-habit/core/rewards/rules';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { BadgeMedal } from '../rewards/BadgeMedal';
import { messages } from './messages';

interface ChallengeOffersProps {
  onJoin: (length: ChallengeLength) => void;
}

/** A card for each challenge that can be joined. */
export function ChallengeOffers({ onJoin }: ChallengeOffersProps): ReactElement[] {
  return CHALLENGE_LENGTHS.map((length, index) => (
    <Card key={length}>
      <Row gap="lg">
        <BadgeMedal code={getAwardCode(length)} size={72} />
        <Column grow gap="xs">
          <Text variant="title" headingLevel={2}>
            {messages.name(length)}
          </Text>
          <Text variant="caption" color="muted">
            {messages.offer[length]}
          </Text>
          <Text variant="captionStrong" color="accent">
            {messages.offer.reward(POINTS_BY_REASON[getAwardCode(length)])}
          </Text>
        </Column>
      </Row>
      <Button
        variant={index === 0 ? 'primary' : 'quiet'}
        label={messages.offer.join(length)}
        onPress={() => onJoin(length)}
      />
    </Card>
  ));
}
