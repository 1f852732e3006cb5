import { MAX_UNREAD_COUNT } from '@reading-habit/core/notifications/rules';

export const messages = {
  title: 'Activity',
  titleWithUnread: (count: number): string =>
    `Activity, ${count}${count < MAX_UNREAD_COUNT ? '' : ' or more'} unread`,
  unread: 'Unread',
  /** Follows the actor's nickname. */
  action: {
    comment: 'commented on your post',
    reply: 'replied to your thought',
    follow: 'started following you',
  },
  offline: 'Activity needs a connection',
  empty: {
    title: 'No activity yet',
    message: 'Comments on your posts and new followers will show up here.',
  },
  openCommunity: 'Visit the community',
  signIn: {
    title: 'Hear from other readers',
    message: 'Sign in to see who commented on your posts and who follows you.',
  },
  pushPrompt: 'Get a notification when someone comments or follows you.',
  enablePush: 'Turn on',
};
