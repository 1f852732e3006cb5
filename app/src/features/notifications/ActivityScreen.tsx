import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { isPushSupported } from '../../device/pushToken';
import { useNotificationPermission } from '../../services/NotificationProvider';
import { useApiList } from '../../services/useApiList';
import { Banner } from '../../ui/Banner';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ReaderGate } from '../auth/ReaderGate';
import { openCommunity } from '../posts/navigation';
import { ReaderRowsSkeleton } from '../readers/skeletons';
import { messages } from './messages';
import { NotificationRow } from './NotificationRow';
import { useMarkAsRead } from './useMarkAsRead';

export function ActivityScreen(): ReactElement {
  return (
    <Screen title={messages.title} scroll={false}>
      <ReaderGate icon={Bell} {...messages.signIn}>
        {() => <NotificationList />}
      </ReaderGate>
    </Screen>
  );
}

function NotificationList(): ReactElement {
  const notifications = useApiList('listNotifications', {});
  const unreadIds = useMarkAsRead(notifications.items);
  const { permission, requestPermission } = useNotificationPermission();
  const canEnablePush = isPushSupported() && permission === 'undetermined';
  return (
    <List
      {...notifications}
      gap="sm"
      header={
        canEnablePush && (
          <Banner
            tone="action"
            icon={Bell}
            message={messages.pushPrompt}
            action={{ label: messages.enablePush, onPress: requestPermission }}
          />
        )
      }
      renderItem={(notification) => (
        <NotificationRow notification={notification} isUnread={unreadIds.has(notification.id)} />
      )}
      getKey={({ id }) => id}
      offlineMessage={messages.offline}
      skeleton={<ReaderRowsSkeleton />}
      empty={{
        icon: Bell,
        ...messages.empty,
        action: { label: messages.openCommunity, onPress: openCommunity },
      }}
    />
  );
}
