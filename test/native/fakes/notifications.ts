import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Response = { notification: { request: { content: { data: object } } } };

const responseListeners = new Set<(response: Response) => void>();

const createInitialState = () => ({
  permission: 'undetermined',
  /** What the reader answers to the system's prompt. */
  promptResult: 'granted',
  scheduledRequests: [] as NotificationRequestInput[],
  channelIds: new Set<string>(),
  tokenRequestCount: 0,
  lastResponse: null as Response | null,
});

/** The state that the operating system holds. It survives a restart of the app. */
export const notificationCenter = createInitialState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createInitialState());
}

/** Before `renderApp`, this is the tap that launches the app. */
export function tapNotification(data: object) {
  const response = { notification: { request: { content: { data } } } };
  notificationCenter.lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };
export const setNotificationHandler = jest.fn();

export async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  const granted = permission === 'granted';
  // Android 13 reports `denied` whenever notifications are off, even before its first prompt.
  const status = Platform.OS === 'android' && !granted ? 'denied' : permission;
  return { status, granted, canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (notificationCenter.permission === 'undetermined') {
    notificationCenter.permission = notificationCenter.promptResult;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId: string) {
  notificationCenter.channelIds.add(channelId);
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  return String(notificationCenter.scheduledRequests.push(request));
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.scheduledRequests = [];
}

export function getLastNotificationResponse() {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export async function getExpoPushTokenAsync({ projectId }: { projectId: string }) {
  notificationCenter.tokenRequestCount += 1;
  return { type: 'expo', data: `ExponentPushToken[${projectId}]` };
}
