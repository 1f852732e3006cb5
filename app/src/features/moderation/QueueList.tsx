import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { messages } from './messages';
import { QueueCard } from './QueueCard';

export function QueueList(): ReactElement {
  const queue = useApiList('listReportedItems', {});
  return (
    <List
      {...queue}
      // The key resets the state of a recycled card.
      renderItem={(item) => <QueueCard key={item.id} item={item} />}
      getKey={(item) => item.id}
      empty={{ icon: ShieldCheck, ...messages.emptyQueue }}
      offlineMessage={messages.offline}
    />
  );
}
