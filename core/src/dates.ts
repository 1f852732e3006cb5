/** A calendar date with no zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so only a folded key keeps the cache bounded.
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function toLocalDate(timestamp: number, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormatter(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

export function isLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) return false;
  const timestamp = Date.parse(text);
  // Date.parse rolls 30 February over into March, which the round trip exposes.
  return !Number.isNaN(timestamp) && toUtcDate(timestamp) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Orders local dates latest first, with unknown ones last. */
export function compareDatesDescending(a: LocalDate | null, b: LocalDate | null): number {
  if (a === b) return 0;
  return (a ?? '') < (b ?? '') ? 1 : -1;
}
