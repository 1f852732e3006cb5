import { countDaysBetween, HOUR_MS, toLocalDate, toUtcDate, type LocalDate } from '../dates';
import { MAX_READ_NUMBER, type LogEntry, type ReadingSession } from './rows';

/** The offset of the zone in which each date begins first. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
/** Later timestamps have no YYYY-MM-DD date. */
const MAX_TIMESTAMP = Date.UTC(9999, 0);

const ENTRY_ID_PATTERN = /^(.+):([1-9]\d*)$/s;

export function createEntryId(bookId: string, readNumber: number): string {
  return `${bookId}:${readNumber}`;
}

/** Returns null unless `entryId` is `<bookId>:<readNumber>`. */
export function parseEntryId(entryId: string): { bookId: string; readNumber: number } | null {
  const [, bookId, digits] = ENTRY_ID_PATTERN.exec(entryId) ?? [];
  const readNumber = Number(digits);
  return bookId && readNumber <= MAX_READ_NUMBER ? { bookId, readNumber } : null;
}

function getReadNumber(entry: LogEntry): number {
  return Number(entry.id.slice(entry.bookId.length + 1));
}

/** `bookEntries` must include deleted entries, whose ids are never reused. */
export function getNextEntryId(bookId: string, bookEntries: readonly LogEntry[]): string {
  return createEntryId(bookId, Math.max(0, ...bookEntries.map(getReadNumber)) + 1);
}

/** Returns null when the page count is unknown, in which case progress is entered as a percent. */
export function getPageCount(
  entry: Pick<LogEntry, 'pageCount'>,
  book: { pageCount: number | null } | undefined,
): number | null {
  return (entry.pageCount ?? book?.pageCount) || null;
}

export function calculatePercent(page: number, pageCount: number): number {
  return Math.min(100, Math.floor((page * 100) / pageCount));
}

/** Going back counts as no pages, and so does going past the last page. */
export function countPagesRead(fromPage: number, toPage: number, pageCount: number): number {
  return Math.max(0, Math.min(toPage, pageCount) - fromPage);
}

/** Returns the page that `pagesRead` more pages reach, or null if they cannot advance `entry`. */
export function getAdvancedPage(
  { status, format, currentPage }: Pick<LogEntry, 'status' | 'format' | 'currentPage'>,
  pagesRead: number,
  pageCount: number | null,
): number | null {
  if (status !== 'reading' || format === 'audiobook' || !pageCount) return null;
  const page = Math.min(currentPage + pagesRead, pageCount);
  return page > currentPage ? page : null;
}

export function isPageCoveredBySessions(
  page: number,
  sessions: readonly Pick<ReadingSession, 'pagesRead'>[],
): boolean {
  return sessions.reduce((total, { pagesRead }) => total + pagesRead, 0) >= page;
}

/** The whole percent that screens show and averages count. */
export function getProgressPercent(entry: LogEntry): number {
  return entry.status === 'finished' ? 100 : Math.floor(entry.percent);
}

export function isFinishedRead(entry: { status: string; deleted?: boolean } | undefined): boolean {
  return entry?.status === 'finished' && !entry.deleted;
}

export function isOpenRead(entry: Pick<LogEntry, 'status'>): boolean {
  return entry.status === 'reading' || entry.status === 'want';
}

/**
 * Returns one book's undeleted entries, latest first. Read numbers only break ties, because a late
 * sync or an import can give an earlier read a higher number.
 */
export function sortReads(bookEntries: readonly LogEntry[]): LogEntry[] {
  const getTime = (entry: LogEntry): number =>
    Date.parse(entry.finishedAt ?? entry.startedAt ?? '0000-01-01');
  return bookEntries
    .filter((entry) => !entry.deleted)
    .sort(
      (a, b) =>
        Number(isOpenRead(b)) - Number(isOpenRead(a)) ||
        getTime(b) - getTime(a) ||
        getReadNumber(b) - getReadNumber(a),
    );
}

/** What one reader adds to a book's average progress. Null when the reader is not counted. */
export function getCountedPercent(bookEntries: readonly LogEntry[]): number | null {
  const entry = sortReads(bookEntries).find(
    ({ status }) => status === 'reading' || status === 'finished',
  );
  return entry ? getProgressPercent(entry) : null;
}

export function isFutureEverywhere(date: LocalDate, now: number): boolean {
  return date > toUtcDate(now + MAX_UTC_OFFSET_MS);
}

/**
 * A session earns points and challenge days only if it was recorded on its date or the next day,
 * and its date is not before sign-up.
 */
export function isSessionEligible(
  { date, createdAt, timeZone }: Pick<ReadingSession, 'date' | 'createdAt' | 'timeZone'>,
  accountCreatedAt: number,
): boolean {
  if (createdAt > MAX_TIMESTAMP) return false;
  const delayDays = countDaysBetween(date, toLocalDate(createdAt, timeZone));
  return (delayDays === 0 || delayDays === 1) && date >= toLocalDate(accountCreatedAt, timeZone);
}
