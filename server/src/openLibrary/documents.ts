import { parseIsbn } from '@reading-habit/core/books/isbn';
import * as limits from '@reading-habit/core/books/rules';
import * as v from 'valibot';
import { parseSeriesStatement, type SeriesVolume } from './series';

// Fields in the dumps vary in shape. One that is malformed is dropped, and its document is kept.

const KEY_PATTERN = /\/(OL\d{1,12}[AMW])$/;
/** `publish_date` is free text, such as "c1985" or "March 3, 2001". */
const YEAR_PATTERN = /(?<!\d)(1[5-9]|20)\d\d(?!\d)/;
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/gu;

/** Returns the id in a key: "OL1W" for "/works/OL1W". */
export function parseKey(key: string): string | null {
  return KEY_PATTERN.exec(key)?.[1] ?? null;
}

function getProperty(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, name) : undefined;
}

/** Accepts a string or `{type, value}`. */
function toText(value: unknown, maxLength: number): string | null {
  const text = getProperty(value, 'value') ?? value;
  if (typeof text !== 'string') return null;
  return text.normalize('NFC').slice(0, maxLength).replace(UNSTORABLE_PATTERN, '').trim() || null;
}

const toName = (value: unknown): string | null => toText(value, limits.MAX_NAME_LENGTH);
const toYear = (value: unknown): number | null =>
  Number(YEAR_PATTERN.exec(toName(value) ?? '')?.[0]) || null;
const toIsbn = (value: unknown): string | null =>
  typeof value === 'string' ? parseIsbn(value) : null;

/** Accepts a key, `{key}` or `{author}` holding either. */
function toKey(reference: unknown): string {
  const target = getProperty(reference, 'author') ?? reference;
  const key = getProperty(target, 'key') ?? target;
  return typeof key === 'string' ? key : '';
}

const toId = (reference: unknown): string | null => parseKey(toKey(reference));

function toPositiveInteger(value: unknown, max = Number.MAX_SAFE_INTEGER): number | null {
  return typeof value === 'number' && Number.isInteger(value) && value > 0 && value <= max
    ? value
    : null;
}

function toList<Item>(value: unknown, toItem: (item: unknown) => Item | null): Item[] {
  return Array.isArray(value)
    ? value.map((item) => toItem(item)).filter((item) => item !== null)
    : [];
}

/** The fields that a work and an edition share. */
export interface Work {
  title: string | null;
  authorIds: string[];
  year: number | null;
  description: string | null;
  subjects: string[];
  coverId: number | null;
}

export interface Edition extends Work {
  workId: string | null;
  isbns: string[];
  pageCount: number | null;
  /** MARC codes, such as "eng". */
  languages: string[];
  /** Can also be a publisher's numbered imprint. */
  series: SeriesVolume | null;
}

const documentSchema = v.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Expected an object',
);

export function parseWork(document: unknown): Work {
  const fields = v.parse(documentSchema, document);
  return {
    title: toText(fields.title, limits.MAX_TITLE_LENGTH),
    authorIds: toList(fields.authors, toId).slice(0, limits.MAX_AUTHORS),
    year: toYear(fields.first_publish_date ?? fields.publish_date),
    description: toText(fields.description, limits.MAX_DESCRIPTION_LENGTH),
    subjects: toList(fields.subjects, toName),
    // A deleted cover has the id -1.
    coverId: toList(fields.covers, toPositiveInteger)[0] ?? null,
  };
}

export function parseEdition(document: unknown): Edition {
  const fields = v.parse(documentSchema, document);
  return {
    workId: toList(fields.works, toId)[0] ?? null,
    isbns: [...new Set([...toList(fields.isbn_13, toIsbn), ...toList(fields.isbn_10, toIsbn)])],
    pageCount: toPositiveInteger(fields.number_of_pages, limits.MAX_PAGE_COUNT),
    languages: toList(fields.languages, (reference) => toKey(reference).split('/')[2] ?? null),
    series: toList(fields.series, (item) => parseSeriesStatement(toName(item) ?? ''))[0] ?? null,
    ...parseWork(fields),
  };
}

export function parseAuthorName(document: unknown): string | null {
  const fields = v.parse(documentSchema, document);
  return toName(fields.name) ?? toName(fields.personal_name);
}
