import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { messages } from './messages';
import type {
  NotificationPermission,
  NotificationTapListener,
  WeeklyNotification,
} from './notificationTypes';

/** The system delivers notifications while the app is closed, and has a settings page for them. */
export const HAS_SYSTEM_NOTIFICATIONS: boolean = true;

const REMINDER_CHANNEL_ID = 'reminders';

/** A single leading slash, so that a notification can never open another site or app. */
const ROUTE_PATTERN = /^\/(?![/\\])/;

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: messages.reminderChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function toPermission(response: Notifications.PermissionResponse): NotificationPermission {
  return !response.granted && response.canAskAgain ? 'undetermined' : response.status;
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Shows the system's prompt, unless the reader has already decided. */
export async function requestNotificationPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt until a channel exists.
  await createReminderChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Replaces every scheduled notification. Calls must not overlap. */
export async function replaceWeeklyNotifications(
  notifications: readonly WeeklyNotification[],
): Promise<void> {
  await createReminderChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, route, weekday, hour, minute } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: REMINDER_CHANNEL_ID,
        // expo-notifications numbers Sunday as 1.
        weekday: weekday + 1,
        hour,
        minute,
      },
    });
  }
}

/** Reports each tap once, including the one that launched the app. Returns its disposer. */
export function addNotificationTapListener(listener: NotificationTapListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (typeof route === 'string' && ROUTE_PATTERN.test(route)) listener(route);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
