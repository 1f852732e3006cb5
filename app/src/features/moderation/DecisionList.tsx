import type { Decision } from '@reading-habit/core/moderation/contract';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatTimestamp } from '../../ui/format';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AuthorLink } from '../readers/AuthorLink';
import { messages } from './messages';
import { useDecision } from './useDecision';

export function DecisionList(): ReactElement {
  const decisions = useApiList('listDecisions', {});
  return (
    <List
      {...decisions}
      renderItem={(decision) => <DecisionCard decision={decision} />}
      getKey={(decision) => decision.id}
      empty={{ icon: Gavel, ...messages.emptyDecisions }}
      offlineMessage={messages.offline}
    />
  );
}

function DecisionCard({ decision }: { decision: Decision }): ReactElement {
  const { action, target, kind, detail, moderator, createdAt } = decision;
  const restoration = useDecision();
  const isSanction = action === 'hide' || action === 'suspend';
  return (
    <Card role="article">
      <Row wrap>
        <AuthorLink author={decision.reader}>
          <Text variant="caption" color="muted">
            {kind ? messages.targetNames[kind] : messages.account}
          </Text>
        </AuthorLink>
        <Tag tone={isSanction ? 'danger' : 'action'} label={messages.outcomes[action]} />
      </Row>
      {detail !== '' && <Text variant="prose">{detail}</Text>}
      <Row wrap justify="space-between">
        <Text variant="caption" color="muted">
          {messages.decidedBy(moderator.nickname, formatTimestamp(createdAt))}
        </Text>
        {decision.canRestore && target && (
          <Button
            variant="text"
            label={messages.restore}
            loading={restoration.isPending}
            onPress={() => restoration.mutate({ ...target, action: 'restore' })}
          />
        )}
      </Row>
    </Card>
  );
}
