import type { ActivityNotification } from '@reading-habit/core/notifications/contract';
import { useIsFocused } from 'expo-router';
import { when } from 'mobx';
import { useEffect, useState } from 'react';
import { useAppServices } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { NOTIFICATION_QUERIES } from './queries';

/**
 * Marks `notifications` as read once they are on screen. Returns the ids that were unread during
 * this visit, so that their rows keep the mark until the reader leaves.
 */
export function useMarkAsRead(notifications: ActivityNotification[]): ReadonlySet<string> {
  const { connectivity } = useAppServices();
  const isFocused = useIsFocused();
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate } = useApiMutation('markNotificationsRead', {
    invalidates: NOTIFICATION_QUERIES,
    // The reader did not ask for this write. After a failure, the next visit repeats it.
    onError: () => undefined,
  });

  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const addedIds = unreadNotifications.map(({ id }) => id).filter((id) => !unreadIds.has(id));
  if (addedIds.length > 0) setUnreadIds(new Set([...unreadIds, ...addedIds]));

  const maxCreatedAt = unreadNotifications[0]?.createdAt;
  // `unreadIds` is a dependency, because a new notification can share the previous one's timestamp.
  useEffect(() => {
    if (!isFocused || maxCreatedAt === undefined) return undefined;
    return when(
      () => connectivity.isForeground && connectivity.isOnline,
      () => mutate({ maxCreatedAt }),
    );
  }, [connectivity, isFocused, maxCreatedAt, mutate, unreadIds]);

  return unreadIds;
}
