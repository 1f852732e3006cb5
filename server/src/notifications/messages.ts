import type { NotificationType } from '@reading-habit/core/notifications/rules';

interface PushText {
  title(nickname: string): string;
  /** For a notification with no excerpt. */
  defaultBody: string;
}

export const pushTexts: Record<NotificationType, PushText> = {
  comment: {
    title: (nickname) => `${nickname} commented on your post`,
    defaultBody: 'See what they wrote.',
  },
  reply: {
    title: (nickname) => `${nickname} replied to your thought`,
    defaultBody: 'See what they wrote.',
  },
  follow: {
    title: (nickname) => `${nickname} started following you`,
    defaultBody: 'Take a look at their profile.',
  },
};
