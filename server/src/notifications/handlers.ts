import type { notificationEndpoints } from '@reading-habit/core/notifications/contract';
import type { Handlers } from '../http/handler';
import { registerDeviceToken } from './deviceTokens';
import { countUnreadNotifications, listNotifications } from './queries';
import { markNotificationsRead } from './writes';

export const notificationHandlers: Handlers<typeof notificationEndpoints> = {
  listNotifications: (context, { input, viewer }) =>
    listNotifications(context.db, viewer.id, input),

  countUnreadNotifications: async (context, { viewer }) => ({
    unreadCount: await countUnreadNotifications(context.db, viewer.id),
  }),

  markNotificationsRead: (context, { input, viewer }) =>
    context.transaction((tx) => markNotificationsRead(tx, viewer.id, input.maxCreatedAt)),

  registerDeviceToken: (context, { input, viewer }) =>
    context.transaction((tx) => registerDeviceToken(tx, viewer, input)),
};
