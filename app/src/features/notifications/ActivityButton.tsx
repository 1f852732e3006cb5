import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { IconButton } from '../../ui/IconButton';
import { messages } from './messages';

/** Home's bell. A guest has none. */
export function ActivityButton(): ReactElement | null {
  const isSignedIn = useReader() !== null;
  const { data } = useApiQuery('countUnreadNotifications', {}, { enabled: isSignedIn });
  const unreadCount = data?.unreadCount ?? 0;
  if (!isSignedIn) return null;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? messages.titleWithUnread(unreadCount) : messages.title}
      showBadge={unreadCount > 0}
      onPress={() => router.navigate('/activity')}
    />
  );
}
