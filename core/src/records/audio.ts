import type { LogEntry } from '../log/rows';
import { calculatePercent } from '../log/rules';
import { getProgressFields, type EntryFields, type Progress } from '../log/transitions';
import type { BookFormat } from './fields';

/** A page, a percent, or the position in an audiobook. */
export type Position = Progress | { audioMinutes: number };

/** Returns null unless the entry's progress is measured in time. */
export function getAudioLength(
  entry: Pick<LogEntry, 'format' | 'audioLengthMinutes'>,
): number | null {
  return entry.format === 'audiobook' ? entry.audioLengthMinutes : null;
}

/** Keeps a position that already agrees with the percent, because it is the more exact of the two. */
function alignAudioPosition(entry: LogEntry): EntryFields {
  const length = getAudioLength(entry);
  if (!length || calculatePercent(entry.audioPositionMinutes, length) === entry.percent) return {};
  return { audioPositionMinutes: Math.ceil((entry.percent * length) / 100) };
}

/** Keeps page, percent and audio position in step, so that a change of format loses no progress. */
export function getPositionFields(
  entry: LogEntry,
  position: Position,
  pageCount: number | null,
): EntryFields {
  if ('audioMinutes' in position) {
    const audioPositionMinutes = position.audioMinutes;
    const length = getAudioLength(entry);
    if (!length) return { audioPositionMinutes };
    const percent = calculatePercent(audioPositionMinutes, length);
    return { audioPositionMinutes, ...getProgressFields({ percent }, pageCount) };
  }
  const fields = getProgressFields(position, pageCount);
  return { ...fields, ...alignAudioPosition({ ...entry, ...fields }) };
}

export function getFormatFields(entry: LogEntry, format: BookFormat | null): EntryFields {
  return { format, ...alignAudioPosition({ ...entry, format }) };
}

/** A corrected length keeps the position. A first length keeps the percent. */
export function getAudioLengthFields(
  entry: LogEntry,
  audioLengthMinutes: number | null,
  pageCount: number | null,
): EntryFields {
  const updatedEntry = { ...entry, audioLengthMinutes };
  const progressFields = getAudioLength(entry)
    ? getPositionFields(updatedEntry, { audioMinutes: entry.audioPositionMinutes }, pageCount)
    : alignAudioPosition(updatedEntry);
  return { audioLengthMinutes, ...progressFields };
}
