import type { ActivityNotification } from '@reading-habit/core/notifications/contract';
import { getNotificationRoute } from '@reading-habit/core/notifications/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { formatRelativeTime, isolateDirection } from '../../ui/format';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';

interface NotificationRowProps {
  notification: ActivityNotification;
  isUnread: boolean;
}

export function NotificationRow({ notification, isUnread }: NotificationRowProps): ReactElement {
  const { type, actor, excerpt, createdAt } = notification;
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={() => router.push(getNotificationRoute(notification))}>
      <Avatar nickname={actor.nickname} avatarUrl={actor.avatarUrl} size={40} />
      <Column grow gap="xs">
        <Text>
          <Text variant="label">{isolateDirection(actor.nickname)}</Text> {messages.action[type]}
        </Text>
        {excerpt ? (
          <Text variant="prose" numberOfLines={3}>
            {excerpt}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {formatRelativeTime(createdAt)}
        </Text>
      </Column>
      {isUnread && <View role="img" aria-label={messages.unread} style={styles.unreadMark} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  card: { flexDirection: 'row' },
  unreadMark: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
