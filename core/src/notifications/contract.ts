import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { emptyInputSchema, timestampSchema } from '../schemas';
import { MAX_UNREAD_COUNT, NOTIFICATION_TYPES } from './rules';

const notificationSchema = v.object({
  id: v.string(),
  type: v.picklist(NOTIFICATION_TYPES),
  /** The reader who commented or followed. */
  actor: authorSchema,
  postId: v.nullable(v.string()),
  /** The start of what the actor wrote. Null when there is no text to show. */
  excerpt: v.nullable(v.string()),
  isRead: v.boolean(),
  createdAt: timestampSchema,
});
export type ActivityNotification = v.InferOutput<typeof notificationSchema>;

const deviceTokenSchema = v.object({
  token: v.pipe(
    v.string(),
    v.regex(/^[!-~]{1,256}$/, 'Expected 1 to 256 printable ASCII characters without spaces'),
  ),
  platform: v.picklist(['ios', 'android', 'web']),
});
export type DeviceToken = v.InferOutput<typeof deviceTokenSchema>;

export interface PushMessage {
  /** A device token. */
  to: string;
  title: string;
  body: string;
  data: { postId: string | null; route: string };
}

export type NotificationEvent =
  /** Carries no content, so that every notification is read through the visibility filter. */
  | { type: 'notifications.changed' }
  /** Sent only by a `Push` port that delivers over the socket. */
  | { type: 'push.delivered'; message: PushMessage };

export const notificationEndpoints = {
  listNotifications: {
    summary: "List the reader's notifications, newest first",
    method: 'GET',
    path: '/notifications',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    summary: `Count the reader's unread notifications, up to ${MAX_UNREAD_COUNT}`,
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'reader',
    input: emptyInputSchema,
    output: v.object({ unreadCount: v.number() }),
  },
  markNotificationsRead: {
    summary: 'Mark as read every notification created at or before maxCreatedAt',
    method: 'POST',
    path: '/notifications/read',
    access: 'reader',
    input: v.object({ maxCreatedAt: timestampSchema }),
  },
  registerDeviceToken: {
    summary: "Set this session's push token, taking it from any other session that holds it",
    method: 'PUT',
    path: '/session/device-token',
    access: 'reader',
    input: deviceTokenSchema,
  },
} satisfies Endpoints;
