import { addDays, isLocalDate, type LocalDate } from '@reading-habit/core/dates';
import type { DateOrder } from '@reading-habit/core/imports/rules';
import { LRUCache } from 'lru-cache';
import { splitList } from './text';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MAX_DATE_LENGTH = 64;
const MAX_CACHED_DATES = 2000;
/** As in POSIX, a two-digit year from 69 on is in the 1900s. */
const FIRST_YEAR_OF_1900S = 69;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_DATE_EPOCH = '1899-12-30';

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const RANGE_SEPARATOR_PATTERN = /[-–—]|\bto\b/g;

/** What a text means in each order. Null where it is no date in that order. */
type DateReadings = Record<DateOrder, LocalDate | null>;

/** The unparsed ends of a range. An open end is empty. */
export interface DateRange {
  start: string;
  end: string;
}

function buildDate(year: string, month: string, day: string): LocalDate | null {
  const century = Number(year) < FIRST_YEAR_OF_1900S ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const monthNumber = isMonthName(month) ? String(findMonthIndex(month) + 1) : month;
  const date = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Spreadsheets and databases write an empty date as their epoch or as year 1.
  return isLocalDate(date) && date > '1900-01-01' ? date : null;
}

function findMonthIndex(word: string): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(word));
}

function isMonthName(word: string): boolean {
  return word.length >= 3 && findMonthIndex(word) >= 0;
}

function toOnlyReading(date: LocalDate | null): DateReadings {
  return { dmy: date, mdy: date };
}

function computeReadings(text: string): DateReadings {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return toOnlyReading(addDays(SERIAL_DATE_EPOCH, Math.floor(Number(text))));
  }
  const parts = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  const [first, second, third, extraPart] = parts ?? [];
  if (!first || !second || !third || extraPart) return toOnlyReading(null);

  if (/^\d{4}$/.test(first)) return toOnlyReading(buildDate(first, second, third));
  if (isMonthName(first)) return toOnlyReading(buildDate(third, first, second));
  if (isMonthName(second)) return toOnlyReading(buildDate(third, second, first));
  return { dmy: buildDate(third, second, first), mdy: buildDate(third, first, second) };
}

// A file repeats its dates, and each is parsed several times.
const readingsCache = new LRUCache<string, DateReadings>({
  max: MAX_CACHED_DATES,
  memoMethod: computeReadings,
});

/** Ignores a time of day and its zone: the date is kept as it was written. */
export function parseDate(text: string): DateReadings {
  return text && text.length <= MAX_DATE_LENGTH ? readingsCache.memo(text) : toOnlyReading(null);
}

function isDate(text: string): boolean {
  const { dmy, mdy } = parseDate(text);
  return dmy !== null || mdy !== null;
}

/** A single date is the range's end. A hyphen may also be part of either date. */
export function splitDateRange(text: string): DateRange {
  const singleDate = { start: '', end: text };
  if (text.length > 2 * MAX_DATE_LENGTH) return singleDate;
  const splits = [...text.matchAll(RANGE_SEPARATOR_PATTERN)].map((separator) => ({
    start: text.slice(0, separator.index).trim(),
    end: text.slice(separator.index + separator[0].length).trim(),
  }));
  return (
    splits.find(({ start, end }) => isDate(start) && isDate(end)) ??
    splits.find(({ start, end }) => !start || !end) ??
    splits.find(({ start, end }) => !isDate(text) && (isDate(start) || isDate(end))) ??
    singleDate
  );
}

export function splitDateRanges(text: string): DateRange[] {
  return (isDate(text) ? [text] : splitList(text)).map(splitDateRange);
}
