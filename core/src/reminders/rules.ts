/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** iOS keeps this many scheduled notifications for an app, and drops the rest. */
const MAX_PENDING_NOTIFICATIONS = 64;

/** A reminder takes one notification for each of its weekdays. */
export const MAX_REMINDERS = Math.floor(MAX_PENDING_NOTIFICATIONS / WEEKDAYS.length);

interface WeeklyTrigger {
  weekday: number;
  hour: number;
  minute: number;
}

/** Returns the distinct `weekdays` in ascending order. */
export function normalizeWeekdays(weekdays: number[]): number[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

/** Enabled reminders that share a weekday and a time give one trigger. */
export function listWeeklyTriggers(
  reminders: readonly { time: string; weekdays: number[]; enabled: boolean }[],
): WeeklyTrigger[] {
  return WEEKDAYS.flatMap((weekday) => {
    const times = reminders
      .filter(({ enabled, weekdays }) => enabled && weekdays.includes(weekday))
      .map(({ time }) => time);
    return [...new Set(times)].map((time) => ({
      weekday,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    }));
  });
}
