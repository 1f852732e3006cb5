import type { ReaderSummary } from '@reading-habit/core/readers/contract';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { FollowButton } from '../follows/FollowButton';
import { messages as rewardMessages } from '../rewards/messages';
import { AuthorLink } from './AuthorLink';

export function ReaderRow({ reader }: { reader: ReaderSummary }): ReactElement {
  return (
    <Row wrap>
      <AuthorLink author={reader}>
        <Text variant="caption" color="muted">
          {rewardMessages.level(reader.level)}
        </Text>
      </AuthorLink>
      <FollowButton author={reader} />
    </Row>
  );
}
