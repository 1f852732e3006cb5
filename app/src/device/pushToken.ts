import type { DeviceToken } from '@reading-habit/core/notifications/contract';
import { ACTIVITY_CHANNEL_ID } from '@reading-habit/core/notifications/rules';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { messages } from './messages';

function getProjectId(): string | undefined {
  return Constants.expoConfig?.extra?.eas?.projectId;
}

/** Expo issues push tokens only to a build that has an EAS project id. */
export function isPushSupported(): boolean {
  return Boolean(getProjectId());
}

/** Contacts Expo's service. It never shows the permission prompt. */
export async function fetchPushToken(): Promise<DeviceToken> {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  if (platform === 'android') {
    await Notifications.setNotificationChannelAsync(ACTIVITY_CHANNEL_ID, {
      name: messages.activityChannelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId: getProjectId() });
  return { token, platform };
}
