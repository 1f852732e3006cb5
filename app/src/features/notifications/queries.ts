import type { EndpointName } from '@reading-habit/core/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useLiveTopic } from '../../services/useLiveTopic';

export const NOTIFICATION_QUERIES: EndpointName[] = [
  'listNotifications',
  'countUnreadNotifications',
];

/** Reloads the list and the unread count after each change, and after a reconnect. */
export function useLiveNotifications(): void {
  const account = useAccount();
  const queryClient = useQueryClient();

  function reloadNotifications(): void {
    for (const name of NOTIFICATION_QUERIES) {
      const filter = createQueryFilter(name);
      // Invalidation alone does not restart a first load, whose response may predate the change.
      void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
    }
  }

  useLiveTopic(account && `user:${account.id}`, {
    onSubscribed: reloadNotifications,
    onEvent({ type }) {
      if (type === 'notifications.changed') reloadNotifications();
    },
  });
}
