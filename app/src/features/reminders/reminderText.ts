import type { Reminder } from '@reading-habit/core/reminders/contract';
import { joinDetails } from '../books/bookText';
import { messages } from './messages';

const NAMES_BY_WEEKDAYS: Partial<Record<string, string>> = {
  '0,1,2,3,4,5,6': messages.everyDay,
  '1,2,3,4,5': messages.weekdays,
  '0,6': messages.weekends,
};

/** Formats ascending `weekdays` as "Every day", "Weekdays", "Weekends" or "Mon, Wed". */
export function formatWeekdays(weekdays: readonly number[]): string {
  return (
    NAMES_BY_WEEKDAYS[weekdays.join()] ??
    weekdays.map((weekday) => messages.shortWeekdayNames[weekday]).join(', ')
  );
}

/** Describes the enabled reminders, or offers one if there is none. */
export function formatReminderSummary(reminders: readonly Reminder[]): string {
  const enabledReminders = reminders.filter(({ enabled }) => enabled);
  const [first] = enabledReminders;
  if (!first) return messages.linkOffer;
  if (enabledReminders.length > 1) return messages.enabledCount(enabledReminders.length);
  return joinDetails([first.time, formatWeekdays(first.weekdays)]);
}
