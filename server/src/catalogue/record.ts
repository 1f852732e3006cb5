import type { Book } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import * as limits from '@reading-habit/core/books/rules';
import { idSchema, storableStringSchema } from '@reading-habit/core/schemas';
import * as v from 'valibot';

/** A validated book, as a source describes it. */
export interface CatalogueRecord extends Book {
  remoteCoverUrl: string | null;
  otherTitles: string[];
  otherIsbns: string[];
  popularity: number;
}

export interface ParsedRecord {
  /** Null if the input is invalid. An invalid ISBN alone is reported and left out. */
  record: CatalogueRecord | null;
  problems: string[];
}

// Browsers read "//host" and "/\host" as another origin, and ignore tabs and newlines in a URL.
const SAME_ORIGIN_PATH_PATTERN = /^\/\w[\w\-./%]*$/;

function createStringSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(storableStringSchema, v.trim(), v.maxLength(maxLength));
}

function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createSingleLineSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createStringSchema(maxLength),
    v.nonEmpty(),
    v.transform((text) => text.replace(/[\t\r\n]+/g, ' ')),
  );
}

const titleSchema = createSingleLineSchema(limits.MAX_TITLE_LENGTH);
const nameSchema = createSingleLineSchema(limits.MAX_NAME_LENGTH);

const recordSchema = v.object({
  id: idSchema,
  title: titleSchema,
  otherTitles: v.nullish(v.pipe(v.array(titleSchema), v.maxLength(limits.MAX_OTHER_TITLES)), []),
  authors: v.pipe(v.array(nameSchema), v.nonEmpty(), v.maxLength(limits.MAX_AUTHORS)),
  publishedYear: v.nullish(
    v.pipe(createRangeSchema(limits.MIN_PUBLISHED_YEAR, limits.MAX_PUBLISHED_YEAR), v.integer()),
  ),
  pageCount: v.nullish(v.pipe(createRangeSchema(0, limits.MAX_PAGE_COUNT), v.integer())),
  isbn13: v.nullish(v.string()),
  otherIsbns: v.nullish(v.pipe(v.array(v.string()), v.maxLength(limits.MAX_OTHER_ISBNS)), []),
  coverUrl: v.nullish(createStringSchema(limits.MAX_URL_LENGTH), ''),
  description: v.nullish(createStringSchema(limits.MAX_DESCRIPTION_LENGTH)),
  subjects: v.nullish(v.array(createStringSchema(limits.MAX_NAME_LENGTH)), []),
  series: v.nullish(
    v.object({ name: nameSchema, position: v.nullish(v.pipe(v.number(), v.finite()), null) }),
    null,
  ),
  popularity: v.nullish(createRangeSchema(0, Number.MAX_SAFE_INTEGER), 0),
});

/** A record as a catalogue file spells it. */
export type CatalogueRecordInput = v.InferInput<typeof recordSchema>;

export function listIsbns({ isbn13, otherIsbns }: CatalogueRecord): string[] {
  return [...new Set(isbn13 ? [isbn13, ...otherIsbns] : otherIsbns)];
}

export function parseRecord(input: unknown): ParsedRecord {
  const result = v.safeParse(recordSchema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    return { record: null, problems: [`${v.getDotPath(issue) ?? 'record'}: ${issue.message}`] };
  }

  const problems: string[] = [];
  const parseListedIsbn = (text: string): string | null => {
    const isbn = parseIsbn(text);
    if (!isbn) problems.push(`${JSON.stringify(text)} is not a valid ISBN`);
    return isbn;
  };
  const fields = result.output;
  const record: CatalogueRecord = {
    id: fields.id,
    title: fields.title,
    otherTitles: fields.otherTitles,
    authors: fields.authors,
    publishedYear: fields.publishedYear ?? null,
    pageCount: fields.pageCount || null,
    isbn13: fields.isbn13 ? parseListedIsbn(fields.isbn13) : null,
    otherIsbns: fields.otherIsbns.flatMap((text) => parseListedIsbn(text) ?? []),
    coverUrl: SAME_ORIGIN_PATH_PATTERN.test(fields.coverUrl) ? fields.coverUrl : null,
    remoteCoverUrl: /^https?:\/\//i.test(fields.coverUrl) ? fields.coverUrl : null,
    description: fields.description || null,
    subjects: [...new Set(fields.subjects)].filter(Boolean).slice(0, limits.MAX_SUBJECTS),
    series: fields.series,
    popularity: fields.popularity,
  };
  return { record, problems };
}
