import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ReaderGate } from '../auth/ReaderGate';
import { ReaderRowsSkeleton } from '../readers/skeletons';
import { messages } from './messages';
import { useBlocking } from './useBlocking';

export function BlockedReadersScreen(): ReactElement {
  return (
    <Screen title={messages.title} scroll={false}>
      <ReaderGate icon={Ban} title={messages.guestTitle}>
        {() => <BlockedReaderList />}
      </ReaderGate>
    </Screen>
  );
}

function BlockedReaderList(): ReactElement {
  const readers = useApiList('listBlockedReaders', {});
  const { unblockReader } = useBlocking();
  return (
    <List
      {...readers}
      gap="none"
      renderItem={(reader) => (
        <ListRow
          title={reader.nickname}
          leading={<Avatar nickname={reader.nickname} />}
          trailing={
            <Button
              variant="text"
              label={messages.unblock}
              aria-label={messages.unblockLabel(reader.nickname)}
              onPress={() => unblockReader(reader)}
            />
          }
        />
      )}
      getKey={(reader) => reader.id}
      skeleton={<ReaderRowsSkeleton />}
      empty={{ icon: Ban, ...messages.empty }}
    />
  );
}
