import type { ChallengeLength } from '@reading-habit/core/challenges/contract';
import type { BookFormat, NoteType } from '@reading-habit/core/records/fields';
import type { ReminderSchedule } from '@reading-habit/core/reminders/contract';
import type { Handle } from './readers';

export interface DemoRead {
  /** A book of the bundled catalogue that has a page count. */
  bookId: string;
  /** The progress of a book that is still being read. */
  percent?: number;
  rating?: number;
  review?: string;
  tags?: string[];
  format?: BookFormat;
  notes?: { type: NoteType; page: number; text: string }[];
}

export interface DemoLog {
  handle: Handle;
  /** The length of the history, which ends yesterday. */
  dayCount: number;
  /** In reading order. */
  reads: DemoRead[];
  challenges?: { length: ChallengeLength; daysAgo: number }[];
  wantToRead?: string[];
  yearlyGoal?: number;
  reminder?: ReminderSchedule;
}
