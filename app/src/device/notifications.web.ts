import { MINUTE_MS } from '@reading-habit/core/dates';
import { toast } from 'sonner';
import { messages } from './messages';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationTapListener,
  WeeklyNotification,
} from './notificationTypes';

// A page can notify only while it is open, and cannot open the browser's settings.
export const HAS_SYSTEM_NOTIFICATIONS: boolean = false;

const POLL_INTERVAL_MS = 5000;
/** Background tabs are throttled. A notification that is later than this, after sleep, is dropped. */
const MAX_DELAY_MS = 10 * MINUTE_MS;

const TOAST_BUTTON_STYLE = {
  height: 44,
  marginBlock: -12,
  background: 'none',
  color: 'inherit',
  fontSize: 14,
  fontWeight: 600,
};

// Safari on iOS has no Notification API.
const IS_SUPPORTED = 'Notification' in window;

const tapListeners = new Set<NotificationTapListener>();
let pollInterval: ReturnType<typeof setInterval> | undefined;

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const permission = IS_SUPPORTED ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if (IS_SUPPORTED) await Notification.requestPermission();
  return getNotificationPermission();
}

/** Shows a toast, which needs no permission, and from a hidden tab a system notification too. */
function showNotification({ title, body, route }: NotificationContent): void {
  function handleTap(): void {
    window.focus();
    for (const listener of tapListeners) listener(route);
  }

  toast(title, {
    duration: MINUTE_MS,
    // ToastHost lets clicks pass through a toast by default.
    style: { pointerEvents: 'auto' },
    action: { label: messages.openNotification, onClick: handleTap },
    actionButtonStyle: { ...TOAST_BUTTON_STYLE, marginLeft: 0 },
    cancel: { label: messages.dismissNotification, onClick: () => undefined },
    cancelButtonStyle: TOAST_BUTTON_STYLE,
  });
  if (!document.hidden) return;
  try {
    new Notification(title, { body, tag: route }).onclick = handleTap;
  } catch {
    // Phone browsers have no Notification constructor. The toast remains.
  }
}

/** Returns the latest time, up to `now`, at which the notification was due. */
function getLastDueTime({ weekday, hour, minute }: WeeklyNotification, now: number): number {
  const dueDate = new Date(now);
  dueDate.setDate(dueDate.getDate() - dueDate.getDay() + weekday);
  dueDate.setHours(hour, minute, 0, 0);
  if (dueDate.getTime() > now) dueDate.setDate(dueDate.getDate() - 7);
  return dueDate.getTime();
}

/** Polls the wall clock, because a long timeout drifts when the computer sleeps. */
export async function replaceWeeklyNotifications(
  notifications: readonly WeeklyNotification[],
): Promise<void> {
  clearInterval(pollInterval);
  if (notifications.length === 0) return;

  let lastPollTime = Date.now();
  pollInterval = setInterval(() => {
    const now = Date.now();
    const minDueTime = Math.max(lastPollTime, now - MAX_DELAY_MS);
    lastPollTime = now;
    const dueNotification = notifications.find((item) => getLastDueTime(item, now) > minDueTime);
    if (dueNotification) showNotification(dueNotification);
  }, POLL_INTERVAL_MS);
}

export function addNotificationTapListener(listener: NotificationTapListener): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
