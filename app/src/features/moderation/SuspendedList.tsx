import type { SuspendedReader } from '@reading-habit/core/moderation/contract';
import { useQueryClient } from '@tanstack/react-query';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { useApiMutation } from '../../services/useApiMutation';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { formatTimestamp } from '../../ui/format';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';

export function SuspendedList(): ReactElement {
  const readers = useApiList('listSuspendedReaders', {});
  return (
    <List
      {...readers}
      gap="none"
      renderItem={(reader) => <SuspendedRow reader={reader} />}
      getKey={(reader) => reader.id}
      empty={{ icon: ShieldBan, ...messages.emptySuspended }}
      offlineMessage={messages.offline}
    />
  );
}

function SuspendedRow({ reader }: { reader: SuspendedReader }): ReactElement {
  const { id, nickname, suspendedAt } = reader;
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const lift = useApiMutation('liftSuspension', {
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  async function liftSuspension(): Promise<void> {
    if (await confirm(messages.liftConfirmation(nickname))) lift.mutate({ userId: id });
  }

  return (
    <ListRow
      title={nickname}
      subtitle={messages.suspendedSince(formatTimestamp(suspendedAt))}
      leading={<Avatar nickname={nickname} />}
      trailing={
        <Button
          variant="text"
          label={messages.lift}
          aria-label={messages.liftLabel(nickname)}
          loading={lift.isPending}
          onPress={liftSuspension}
        />
      }
    />
  );
}
