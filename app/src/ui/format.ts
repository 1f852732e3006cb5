import { MINUTE_MS } from '@reading-habit/core/dates';
import { messages } from './messages';

// Hermes has Intl.NumberFormat and Intl.DateTimeFormat, but no RelativeTimeFormat or PluralRules.
const LOCALE = 'en-GB';

/** Hebrew, Arabic and their neighbouring blocks, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

const DATE_STYLES = {
  /** 28 Feb */
  short: { day: 'numeric', month: 'short' },
  /** 28 Feb 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 28 February 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 28 February */
  dayMonth: { day: 'numeric', month: 'long' },
  /** February 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** February */
  month: { month: 'long' },
  /** Feb */
  shortMonth: { month: 'short' },
  /** Sunday */
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a DateTimeFormat is too slow to repeat for every row of a list.
const dateFormatCache: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats 10412 as "10,412", with one decimal at most. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with its noun: "1 page", "1,050 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats minutes as "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  if (roundedMinutes < 60) return messages.minutes(roundedMinutes);
  const hours = messages.hours(formatNumber(Math.floor(roundedMinutes / 60)));
  const minutes = roundedMinutes % 60;
  return minutes === 0 ? hours : `${hours} ${messages.minutes(minutes)}`;
}

/** Formats a YYYY-MM-DD date. The result is the same in every time zone. */
export function formatLocalDate(localDate: string, style: DateStyle = 'medium'): string {
  dateFormatCache[style] ??= new Intl.DateTimeFormat(LOCALE, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormatCache[style].format(new Date(`${localDate}T00:00:00Z`));
}

/** Formats the date on which `timestamp` (epoch milliseconds) falls in the device's time zone. */
export function formatTimestamp(timestamp: number, style: DateStyle = 'medium'): string {
  return formatLocalDate(toDeviceDateTime(new Date(timestamp)).date, style);
}

/** Formats the age of `timestamp` as "now", "5 min", "2 h" or "3 d", and after a week as a date. */
export function formatRelativeTime(timestamp: number, now = Date.now()): string {
  const minutes = Math.floor((now - timestamp) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return messages.now;
  if (hours < 1) return messages.minutes(minutes);
  if (days < 1) return messages.hours(hours);
  if (days < 7) return messages.days(days);
  const isSameYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return formatTimestamp(timestamp, isSameYear ? 'short' : 'medium');
}

/** Returns `instant` as a YYYY-MM-DD date and an HH:mm time in the device's time zone. */
export function toDeviceDateTime(instant: Date): { date: string; time: string } {
  const isoText = new Date(
    instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS,
  ).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Keeps a right-to-left `name` from reordering the English line that includes it. */
export function isolateDirection(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}

/** Makes a short phrase, such as "5 min", wrap as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
