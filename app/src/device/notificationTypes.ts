export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  /** The in-app path that a tap opens. A push notification carries it as `data.route`. */
  route: string;
}

/** Repeats every week at a wall-clock time in the device's zone. */
export interface WeeklyNotification extends NotificationContent {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export type NotificationTapListener = (route: string) => void;
