import type { QueueItem } from '@reading-habit/core/moderation/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AuthorLink } from '../readers/AuthorLink';
import { messages } from './messages';
import { SuspendSheet } from './SuspendSheet';
import { useDecision } from './useDecision';
import { VersionSection } from './VersionSection';

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { author, targetType, targetId, versions } = item;
  const confirm = useConfirm();
  const decision = useDecision();
  const [isSuspendOpen, setIsSuspendOpen] = useState(false);
  const reportCount = versions.flatMap(({ reports }) => reports).length;

  async function dismissReports(): Promise<void> {
    if (await confirm(messages.dismissConfirmation)) {
      decision.mutate({ targetType, targetId, action: 'dismiss' });
    }
  }

  return (
    <Card role="article">
      <Row wrap>
        <AuthorLink author={author}>
          <Text variant="caption" color="muted">
            {messages.queueSummary(item.kind, reportCount)}
          </Text>
        </AuthorLink>
        {item.isAutoHidden && <Tag tone="accent" icon={EyeOff} label={messages.autoHidden} />}
      </Row>
      {item.context !== null && (
        <Text variant="caption" color="muted">
          {messages.context(item.context)}
        </Text>
      )}
      {versions.map((version, index) => (
        <VersionSection key={index} version={version} />
      ))}
      <ButtonRow>
        <Button
          grow
          variant="quiet"
          label={messages.dismiss}
          disabled={decision.isPending}
          onPress={dismissReports}
        />
        <Button
          grow
          variant="danger"
          label={messages.hide}
          disabled={decision.isPending}
          onPress={() => decision.mutate({ targetType, targetId, action: 'hide' })}
        />
      </ButtonRow>
      {item.isAuthorSuspended && <Tag tone="danger" label={messages.authorSuspended} />}
      {author.id !== null && !item.isAuthorSuspended && (
        <Button
          variant="text"
          label={messages.suspend(author.nickname)}
          onPress={() => setIsSuspendOpen(true)}
        />
      )}
      {author.id !== null && isSuspendOpen && (
        <SuspendSheet
          reader={{ id: author.id, nickname: author.nickname }}
          onClose={() => setIsSuspendOpen(false)}
        />
      )}
    </Card>
  );
}
