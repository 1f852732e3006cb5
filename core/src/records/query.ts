import { foldText } from '../books/text';
import type { LogEntry, Note, ReadingSession } from '../log/rows';
import { getPageCount } from '../log/rules';
import type { BookFormat } from './fields';
import { toTagKey, type Read } from './rules';

/** An absent field admits every entry. */
export interface LogFilter {
  tag?: string;
  format?: BookFormat;
  minRating?: number;
  finishYear?: number;
}

export const LOG_SORTS = ['recent', 'title', 'author', 'rating', 'shortest', 'longest'] as const;
export type LogSort = (typeof LOG_SORTS)[number];

export interface SearchableRead extends Read {
  notes: readonly Note[];
  sessions: readonly ReadingSession[];
}

const LEADING_ARTICLE_PATTERN = /^(the|an|a) /;

// Rows are immutable, so each is folded once and not on every keystroke.
const foldedTextByRow = new WeakMap<object, string>();

function foldRowText(row: object, getText: () => string): string {
  const foldedText = foldedTextByRow.get(row) ?? foldText(getText());
  foldedTextByRow.set(row, foldedText);
  return foldedText;
}

export function matchesFilter(
  entry: LogEntry,
  { tag, format, minRating, finishYear }: LogFilter,
): boolean {
  return (
    (!format || entry.format === format) &&
    (!minRating || (entry.rating ?? 0) >= minRating) &&
    (!finishYear || Boolean(entry.finishedAt?.startsWith(String(finishYear)))) &&
    (!tag || entry.tags.some((entryTag) => toTagKey(entryTag) === toTagKey(tag)))
  );
}

export function parseSearchTerms(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** True when each term occurs in the title, an author, the series, a tag or a note. */
export function matchesSearch(
  { entry, book, notes, sessions }: SearchableRead,
  terms: readonly string[],
): boolean {
  const texts = [
    foldRowText(book, () => [book.title, ...book.authors, book.series?.name].join(' ')),
    foldRowText(entry, () => entry.tags.join(' ')),
    ...notes.map((note) => foldRowText(note, () => note.text)),
    ...sessions.map((session) => foldRowText(session, () => session.note ?? '')),
  ];
  return terms.every((term) => texts.some((text) => text.includes(term)));
}

function getTitleKey({ book }: Read): string {
  return foldText(book.title).replace(LEADING_ARTICLE_PATTERN, '');
}

/** By surname, then by full name, then by title. */
function getAuthorKey(read: Read): string | null {
  const name = foldText(read.book.authors[0] ?? '');
  return name ? [name.split(' ').at(-1), name, getTitleKey(read)].join('\n') : null;
}

function negateKey(key: number | null): number | null {
  return key === null ? null : -key;
}

const SORT_KEY_GETTERS: Record<
  Exclude<LogSort, 'recent'>,
  (read: Read) => string | number | null
> = {
  title: getTitleKey,
  author: getAuthorKey,
  rating: ({ entry }) => negateKey(entry.rating),
  shortest: ({ entry, book }) => getPageCount(entry, book),
  longest: ({ entry, book }) => negateKey(getPageCount(entry, book)),
};

/** `reads` must be most recent first, which also breaks ties. A read with no value goes last. */
export function sortReadsBy<Item extends Read>(
  reads: readonly Item[],
  sort: LogSort,
): readonly Item[] {
  if (sort === 'recent') return reads;
  return reads
    .map((read) => ({ read, key: SORT_KEY_GETTERS[sort](read) }))
    .sort(({ key: a }, { key: b }) => {
      if (a === b) return 0;
      if (a === null || b === null) return a === null ? 1 : -1;
      return a < b ? -1 : 1;
    })
    .map(({ read }) => read);
}
