import * as v from 'valibot';
import { createIntegerSchema, createTextSchema } from '../schemas';

export const MAX_RATING = 5;
export const RATING_STEP = 0.5;
export const MAX_TAGS = 50;
export const MAX_TAG_LENGTH = 60;
export const MAX_AUDIO_HOURS = 999;
export const MAX_AUDIO_MINUTES = MAX_AUDIO_HOURS * 60 + 59;
export const MAX_NOTE_LENGTH = 20_000;
const MAX_NOTE_BYTES = 100_000;
export const MAX_NOTES_PER_BOOK = 1000;
const MAX_GOAL_BOOK_COUNT = 9999;

export const BOOK_FORMATS = ['paper', 'ebook', 'audiobook'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const NOTE_TYPES = ['note', 'quote', 'review'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export const ratingSchema = v.pipe(
  v.number(),
  v.minValue(RATING_STEP),
  v.maxValue(MAX_RATING),
  v.multipleOf(RATING_STEP),
);

const tagSchema = createTextSchema(1, MAX_TAG_LENGTH);

export const tagsSchema = v.pipe(
  v.array(tagSchema),
  v.maxLength(MAX_TAGS, `Use at most ${MAX_TAGS} tags`),
);

/** Empty only in a deleted note. */
export const noteTextSchema = v.pipe(
  createTextSchema(0, MAX_NOTE_LENGTH),
  v.maxBytes(MAX_NOTE_BYTES, 'This is too long to save. Split it in two'),
);

export const goalBookCountSchema = createIntegerSchema(1, MAX_GOAL_BOOK_COUNT);
