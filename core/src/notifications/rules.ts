export const NOTIFICATION_TYPES = ['comment', 'reply', 'follow'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const NOTIFICATION_RETENTION_DAYS = 90;

/** Counting stops here, so the count stays cheap for a reader with very many notifications. */
export const MAX_UNREAD_COUNT = 100;

/** The Android channel of push messages, which readers can mute apart from their reminders. */
export const ACTIVITY_CHANNEL_ID = 'activity';

const MAX_EXCERPT_CODE_POINTS = 160;

/**
 * Returns the start of `text` on one line. It counts code points, because a grapheme has no size
 * limit and a push message holds 4,096 bytes.
 */
export function createExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const excerpt = codePoints.slice(0, MAX_EXCERPT_CODE_POINTS).join('');
  return codePoints.length > MAX_EXCERPT_CODE_POINTS ? `${excerpt.trimEnd()}…` : excerpt;
}

/** Returns the page path that a notification opens, from the activity list or from a push message. */
export function getNotificationRoute(notification: {
  postId: string | null;
  actor: { id: string | null };
}): string {
  return notification.postId ? `/post/${notification.postId}` : `/reader/${notification.actor.id}`;
}
