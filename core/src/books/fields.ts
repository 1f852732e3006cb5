import * as v from 'valibot';
import { createIntegerSchema, storableStringSchema } from '../schemas';
import { parseIsbn } from './isbn';
import * as limits from './rules';

const MAX_SERIES_POSITION = 10_000;
const SERIES_POSITION_MESSAGE = `Enter a number from 0 to ${MAX_SERIES_POSITION}`;

/** Counts UTF-16 code units, as the limits of a catalogue record do. */
export function createBookTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    storableStringSchema,
    v.trim(),
    v.nonEmpty("This can't be empty"),
    v.maxLength(maxLength, `Use at most ${maxLength} characters`),
  );
}

const nameSchema = createBookTextSchema(limits.MAX_NAME_LENGTH);

function createNameListSchema(maxCount: number): v.GenericSchema<string[]> {
  return v.pipe(v.array(nameSchema), v.maxLength(maxCount, `List at most ${maxCount}`));
}

export const seriesSchema = v.object({
  name: nameSchema,
  position: v.nullable(
    v.pipe(
      v.number(SERIES_POSITION_MESSAGE),
      v.minValue(0, SERIES_POSITION_MESSAGE),
      v.maxValue(MAX_SERIES_POSITION, SERIES_POSITION_MESSAGE),
    ),
  ),
});

/** Accepts any spelling of an ISBN-10 or ISBN-13, and outputs the ISBN-13. */
const isbnSchema = v.pipe(
  v.string(),
  v.transform((text) => parseIsbn(text) ?? ''),
  v.nonEmpty('Check the ISBN: it has 10 or 13 digits'),
);

/** What a person can enter about a book, whether it is private or in the catalogue. */
export const bookFieldsSchema = v.object({
  title: createBookTextSchema(limits.MAX_TITLE_LENGTH),
  authors: createNameListSchema(limits.MAX_AUTHORS),
  publishedYear: v.nullable(
    createIntegerSchema(limits.MIN_PUBLISHED_YEAR, limits.MAX_PUBLISHED_YEAR),
  ),
  pageCount: v.nullable(createIntegerSchema(1, limits.MAX_PAGE_COUNT)),
  isbn13: v.nullable(isbnSchema),
  subjects: createNameListSchema(limits.MAX_SUBJECTS),
  series: v.nullable(seriesSchema),
});
export type BookFields = v.InferOutput<typeof bookFieldsSchema>;

/** The value of each field that is unknown. */
export const BOOK_FIELD_DEFAULTS: Omit<BookFields, 'title'> = {
  authors: [],
  publishedYear: null,
  pageCount: null,
  isbn13: null,
  subjects: [],
  series: null,
};
