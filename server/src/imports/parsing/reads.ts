import { MAX_READS_PER_BOOK } from '@reading-habit/core/imports/rules';
import type { EntryStatus, LogEntry } from '@reading-habit/core/log/rows';
import { isOpenRead } from '@reading-habit/core/log/rules';
import { messages } from '../messages';
import { splitDateRange, splitDateRanges, type DateRange } from './dates';
import { parseInteger } from './numbers';
import type { RowReader } from './RowReader';
import { getShelfStatus } from './shelves';
import { splitList } from './text';

export type DatedRead = Pick<LogEntry, 'status' | 'startedAt' | 'finishedAt'>;

// A sheet's "Read" or "Finished" column can hold a check mark in place of a date.
const CHECKED_PATTERN = /^(yes|y|true|1|x|read|[✓✔✅]\uFE0F?)$/i;
const UNCHECKED_PATTERN = /^(no|n|false|0|-|unread)$/i;

const UNDATED: DateRange = { start: '', end: '' };

function createRead(reader: RowReader, status: EntryStatus, range: DateRange): DatedRead {
  const startedAt = reader.readDate(range.start);
  const finishedAt = reader.readDate(range.end);
  if (startedAt && finishedAt && startedAt > finishedAt) {
    reader.problems.add(messages.startAfterFinish);
    return { status, startedAt: null, finishedAt };
  }
  return { status, startedAt, finishedAt };
}

/** Returns the row's date ranges, latest first. */
function listDateRanges(reader: RowReader): DateRange[] {
  const { dateRanges, startedAt: start, finishedAt } = reader.cells;
  const isCheckMark = CHECKED_PATTERN.test(finishedAt) || UNCHECKED_PATTERN.test(finishedAt);
  const end = isCheckMark ? '' : finishedAt;
  if (!dateRanges) return start || end ? [{ start, end }] : [];
  const getSortKey = (range: DateRange): string =>
    reader.resolveDate(range.end || range.start) ?? '';
  return reader
    .limitList(splitDateRanges(dateRanges), MAX_READS_PER_BOOK, 'reads')
    .sort((a, b) => getSortKey(b).localeCompare(getSortKey(a)));
}

/** Without a shelf that names a status, only the row's dates and read count are evidence of one. */
function readStatus(reader: RowReader, latestRange: DateRange, readCount: number): EntryStatus {
  const { status: shelf, collections, tags, finishedAt } = reader.cells;
  const shelfStatus = getShelfStatus(shelf);
  if (shelfStatus) return shelfStatus;
  if (shelf) reader.problems.add(messages.unknownShelf(shelf));

  const listedStatus = splitList(`${collections},${tags}`).map(getShelfStatus).find(Boolean);
  if (listedStatus) return listedStatus;
  if (CHECKED_PATTERN.test(finishedAt) || /\d/.test(latestRange.end)) return 'finished';
  if (/\d/.test(latestRange.start)) return 'reading';
  return readCount > 0 ? 'finished' : 'want';
}

/** Parses this app's own column: "read 2020/01/05-2020/02/01; did-not-finish 2019/03/01-". */
function readOtherReads(reader: RowReader): DatedRead[] {
  const items = reader.limitList(splitList(reader.cells.otherReads), MAX_READS_PER_BOOK, 'reads');
  return items.flatMap((item) => {
    const [shelf = '', range = ''] = item.split(' ');
    const status = getShelfStatus(shelf);
    return status ? [createRead(reader, status, splitDateRange(range))] : [];
  });
}

function parseReadCount(text: string): number | null {
  return parseInteger(text, 0, MAX_READS_PER_BOOK);
}

/** Returns the read that has the row's status, followed by the earlier ones. */
export function readReads(reader: RowReader): DatedRead[] {
  const readCount =
    reader.readValue(reader.cells.readCount, parseReadCount, messages.invalidReadCount) ?? 0;
  const [latestRange = UNDATED, ...earlierRanges] = listDateRanges(reader);
  const status = readStatus(reader, latestRange, readCount);

  const reads: DatedRead[] = [];
  if (isOpenRead({ status }) && reader.resolveDate(latestRange.end)) {
    // An open read has no finish date, so this one is an earlier read's. So is a start before it.
    const { start, end } = latestRange;
    const isRestart = (reader.resolveDate(start) ?? '') > (reader.resolveDate(end) ?? '');
    reads.push(
      createRead(reader, status, isRestart ? { start, end: '' } : UNDATED),
      createRead(reader, 'finished', isRestart ? { start: '', end } : latestRange),
    );
  } else {
    reads.push(createRead(reader, status, latestRange));
  }
  reads.push(
    ...earlierRanges.map((range) => createRead(reader, 'finished', range)),
    ...readOtherReads(reader),
  );
  // Goodreads counts a read from its start, so the count includes an unfinished one.
  while (reads.length < readCount) reads.push(createRead(reader, 'finished', UNDATED));
  return reads;
}
