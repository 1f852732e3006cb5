import type { LogEntry } from '@reading-habit/core/log/rows';
import { isOpenRead, sortReads } from '@reading-habit/core/log/rules';
import type { ImportedRead } from './parsing/record';
import type { ImportWrite } from './tables';

/** An entry of the log, and what earlier imports did to it. */
export interface KnownEntry extends LogEntry {
  sourceKeys: (string | null)[];
  /** An import was the last to write it. */
  isUntouched: boolean;
}

interface ReadPair {
  read: ImportedRead;
  sourceKey: string;
  /** The entry that already stands for the read. */
  entry?: KnownEntry;
}

type PairingRule = (read: ImportedRead, entry: KnownEntry, sourceKey: string) => boolean;

/** The file is the newer: the book was started or finished elsewhere since an earlier import. */
export function isReadAhead(read: ImportedRead, entry: KnownEntry): boolean {
  return (
    entry.isUntouched && isOpenRead(entry) && read.status !== 'want' && read.status !== entry.status
  );
}

/** The log is the newer, unless the file's read began after the entry was finished. */
function isEntryAhead(read: ImportedRead, entry: KnownEntry): boolean {
  const isReread = read.startedAt && entry.finishedAt && read.startedAt > entry.finishedAt;
  return isOpenRead(read) && !isReread;
}

/** Strongest evidence first. */
const PAIRING_RULES: PairingRule[] = [
  (_read, entry, sourceKey) => entry.sourceKeys.includes(sourceKey),
  (read, entry) =>
    read.status === entry.status &&
    read.finishedAt === entry.finishedAt &&
    read.startedAt === entry.startedAt,
  (read, entry) => read.status === entry.status && read.finishedAt === entry.finishedAt,
  (read, entry) => !entry.isUntouched && isEntryAhead(read, entry),
  (read, entry) => read.status === entry.status && !(read.finishedAt && entry.finishedAt),
  isReadAhead,
  isEntryAhead,
];

function toKnownEntry(entry: LogEntry, history: ImportWrite[]): KnownEntry {
  const writes = history.filter(({ rowId }) => rowId === entry.id);
  return {
    ...entry,
    sourceKeys: writes.map(({ sourceKey }) => sourceKey),
    isUntouched: writes.some(({ updatedAt }) => updatedAt === entry.updatedAt),
  };
}

/** Pairs each of a book's imported reads with at most one entry, and no entry with two reads. */
export function pairReads(
  reads: ImportedRead[],
  entries: LogEntry[],
  history: ImportWrite[],
): ReadPair[] {
  const baseKeys = reads.map(({ status, finishedAt }) => `${status}:${finishedAt ?? 'undated'}`);
  const pairs: ReadPair[] = reads.map((read, index) => {
    const repeatCount = baseKeys.slice(0, index).filter((key) => key === baseKeys[index]).length;
    return { read, sourceKey: `${baseKeys[index]}:${repeatCount}` };
  });
  // A finished entry can also carry the key under which it was first imported as an open read.
  const closedFirst = [...pairs].sort(
    (a, b) => Number(isOpenRead(a.read)) - Number(isOpenRead(b.read)),
  );

  let unpaired = sortReads(entries).map((entry) => toKnownEntry(entry, history));
  for (const isSameRead of PAIRING_RULES) {
    for (const pair of closedFirst.filter(({ entry }) => !entry)) {
      pair.entry = unpaired.find((entry) => isSameRead(pair.read, entry, pair.sourceKey));
      unpaired = unpaired.filter((entry) => entry !== pair.entry);
    }
  }
  return pairs;
}
