import * as v from 'valibot';
import { bookFieldsSchema } from '../books/fields';
import { MAX_ID_LENGTH } from '../limits';
import {
  BOOK_FORMATS,
  goalBookCountSchema,
  MAX_AUDIO_MINUTES,
  NOTE_TYPES,
  noteTextSchema,
  ratingSchema,
  tagsSchema,
} from '../records/fields';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  storableStringSchema,
  timestampSchema,
} from '../schemas';

export const MAX_PAGE_COUNT = 100_000;
const MAX_SESSION_MINUTES = 600;
export const MAX_SESSION_NOTE_LENGTH = 2000;
export const MAX_READ_NUMBER = 999;
/** The length of a book's id plus a suffix. */
export const MAX_ROW_ID_LENGTH = MAX_ID_LENGTH + 32;

export const ENTRY_STATUSES = ['reading', 'want', 'finished', 'dropped'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

const rowIdSchema = v.pipe(storableStringSchema, v.minLength(1), v.maxLength(MAX_ROW_ID_LENGTH));

/** The fields that the sync protocol reads on every kind of row. */
export interface SyncedRow {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

/** A book that the reader added by hand. Nobody else can see it. */
export const privateBookSchema = v.object({
  /** From `createPrivateBookId`. */
  id: idSchema,
  ...bookFieldsSchema.entries,
  updatedAt: timestampSchema,
  /** Keeps the other fields, because a roadmap or an unsent entry may still refer to the book. */
  deleted: v.boolean(),
});
export type PrivateBook = v.InferOutput<typeof privateBookSchema>;

export const privateBookChangeSchema = v.object({
  ...v.partial(privateBookSchema).entries,
  ...v.pick(privateBookSchema, ['id', 'title', 'updatedAt']).entries,
});
export type PrivateBookChange = v.InferOutput<typeof privateBookChangeSchema>;

/** One read of one book. */
export const entrySchema = v.object({
  /** `<bookId>:<readNumber>`, unique within the account. */
  id: rowIdSchema,
  bookId: idSchema,
  /** Random, and renewed when the read starts. It tells apart reads that were given one `id`. */
  startId: v.nullable(rowIdSchema),
  status: v.picklist(ENTRY_STATUSES),
  currentPage: createIntegerSchema(0, MAX_PAGE_COUNT),
  percent: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  /** The page count of the reader's own edition. Null defers to the catalogue; 0 means unknown. */
  pageCount: v.nullable(createIntegerSchema(0, MAX_PAGE_COUNT)),
  startedAt: v.nullable(localDateSchema),
  finishedAt: v.nullable(localDateSchema),
  /** Private, in half stars. */
  rating: v.nullable(ratingSchema),
  tags: tagsSchema,
  format: v.nullable(v.picklist(BOOK_FORMATS)),
  audioLengthMinutes: v.nullable(createIntegerSchema(1, MAX_AUDIO_MINUTES)),
  audioPositionMinutes: createIntegerSchema(0, MAX_AUDIO_MINUTES),
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});
export type LogEntry = v.InferOutput<typeof entrySchema>;

/** An entry as a device sends it. An absent field is unchanged, so a new field must be optional. */
export const entryChangeSchema = v.object({
  ...v.partial(entrySchema).entries,
  ...v.pick(entrySchema, ['id', 'bookId', 'status', 'currentPage', 'percent', 'updatedAt']).entries,
});
export type EntryChange = v.InferOutput<typeof entryChangeSchema>;

/** The value of each optional field in a new entry. */
export const ENTRY_DEFAULTS = {
  startId: null,
  pageCount: null,
  startedAt: null,
  finishedAt: null,
  rating: null,
  tags: [] as string[],
  format: null,
  audioLengthMinutes: null,
  audioPositionMinutes: 0,
  deleted: false,
} satisfies Partial<LogEntry>;

export const sessionSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  entryId: rowIdSchema,
  /** The entry's `startId` when the session was recorded. The session follows that read. */
  startId: v.nullable(rowIdSchema),
  date: localDateSchema,
  minutes: createIntegerSchema(1, MAX_SESSION_MINUTES),
  pagesRead: createIntegerSchema(0, MAX_PAGE_COUNT),
  note: v.nullable(createTextSchema(0, MAX_SESSION_NOTE_LENGTH)),
  /** When `date` was recorded. */
  createdAt: timestampSchema,
  /** The device's zone at `createdAt`. The account's zone replaces an absent or unknown one. */
  timeZone: v.pipe(storableStringSchema, v.maxLength(64)),
  /** The result of `isSessionEligible`. Only the server's value is stored. */
  isEligible: v.boolean(),
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});
export type ReadingSession = v.InferOutput<typeof sessionSchema>;

export const sessionChangeSchema = v.object({
  ...v.partial(v.omit(sessionSchema, ['isEligible'])).entries,
  ...v.pick(sessionSchema, [
    'id',
    'entryId',
    'date',
    'minutes',
    'pagesRead',
    'createdAt',
    'updatedAt',
  ]).entries,
});
export type SessionChange = v.InferOutput<typeof sessionChangeSchema>;

export const SESSION_DEFAULTS = {
  startId: null,
  note: null,
  deleted: false,
} satisfies Partial<ReadingSession>;

/** A private note, quote or long review. It belongs to the book, so every read shows it. */
export const noteSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  bookId: idSchema,
  type: v.picklist(NOTE_TYPES),
  text: noteTextSchema,
  page: v.nullable(createIntegerSchema(1, MAX_PAGE_COUNT)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});
export type Note = v.InferOutput<typeof noteSchema>;

export const noteChangeSchema = v.partial(noteSchema, ['page', 'deleted']);
export type NoteChange = v.InferOutput<typeof noteChangeSchema>;

export const NOTE_DEFAULTS = { page: null, deleted: false } satisfies Partial<Note>;

/** The number of books to finish in one year. */
export const goalSchema = v.object({
  /** The year, so that two offline devices create the same row. */
  id: v.pipe(v.string(), v.regex(/^\d{4}$/, 'Expected a year of four digits')),
  bookCount: goalBookCountSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
});
export type Goal = v.InferOutput<typeof goalSchema>;

export const goalChangeSchema = v.partial(goalSchema, ['deleted']);

/** Every kind of synced row, by its field name in a sync request and response. */
export interface RowByKind {
  privateBooks: PrivateBook;
  entries: LogEntry;
  sessions: ReadingSession;
  notes: Note;
  goals: Goal;
}
export type RowKind = keyof RowByKind;

/** In the order in which rows are sent and applied: each kind after those that it refers to. */
export const ROW_KINDS = [
  'privateBooks',
  'entries',
  'sessions',
  'notes',
  'goals',
] as const satisfies RowKind[];

export const CHANGE_SCHEMAS = {
  privateBooks: privateBookChangeSchema,
  entries: entryChangeSchema,
  sessions: sessionChangeSchema,
  notes: noteChangeSchema,
  goals: goalChangeSchema,
} satisfies Record<RowKind, v.GenericSchema>;
