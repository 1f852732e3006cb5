import { foldLetters, foldText } from '../books/text';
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

const LEADING_ARTICLE_PATTERN = /^(the|an|a) /;

// Rows are immutable, so each is folded once and not after every edit of the log.
const foldedTextByRow = new WeakMap<object, string>();

function foldRowText(row: object, getText: () => string): string {
  // Other punctuation can stay, because no search term spans it.
  const foldedText = foldedTextByRow.get(row) ?? foldLetters(getText()).replaceAll("'", '');
  foldedTextByRow.set(row, foldedText);
  return foldedText;
}

function appendText(textById: Map<string, string>, id: string, text: string): void {
  textById.set(id, `${textById.get(id) ?? ''} ${text}`);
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

/** Returns, by entry id, the folded title, authors, series, tags, notes and session notes. */
export function buildSearchIndex(
  reads: readonly Read[],
  notes: readonly Note[],
  sessions: readonly ReadingSession[],
): Map<string, string> {
  const noteTextByBookId = new Map<string, string>();
  for (const note of notes) {
    appendText(
      noteTextByBookId,
      note.bookId,
      foldRowText(note, () => note.text),
    );
  }
  const index = new Map<string, string>();
  for (const { entry, book } of reads) {
    const texts = [
      foldRowText(book, () => [book.title, ...book.authors, book.series?.name].join(' ')),
      foldRowText(entry, () => entry.tags.join(' ')),
      noteTextByBookId.get(book.id),
    ];
    index.set(entry.id, texts.join(' '));
  }
  for (const session of sessions) {
    const { entryId, note } = session;
    if (note)
      appendText(
        index,
        entryId,
        foldRowText(session, () => note),
      );
  }
  return index;
}

export function matchesSearch(indexedText: string | undefined, terms: readonly string[]): boolean {
  return terms.every((term) => indexedText?.includes(term));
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
