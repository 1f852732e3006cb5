import type { Generated, Selectable } from 'kysely';

export interface BookTables {
  books: {
    id: string;
    /** Null for a catalogue book. Otherwise the book is private to this user. */
    ownerId: string | null;
    title: string;
    /** JSON array of strings. */
    authors: string;
    publishedYear: number | null;
    isbn13: string | null;
    pageCount: number | null;
    coverUrl: string | null;
    /** JSON array of strings. */
    subjects: string;
    seriesName: string | null;
    seriesPosition: number | null;
    popularity: Generated<number>;
    description: string | null;

    // The catalogue writes the remaining columns. A private book omits them, and is in no index.
    titleKey: string | null;
    firstAuthorKey: string | null;
    seriesKey: string | null;
    /** The book's key in the search index. Unique, and lower for a better-known book. */
    searchRank: number | null;
    /** The source that last supplied a record of this book. Null if an editor added it. */
    sourceKey: string | null;
    /** 1 once a record of another source has been merged into the book. */
    isMerged: Generated<number>;
    /** JSON array of the fields that an editor has set, which loading leaves unchanged. */
    correctedFields: Generated<string>;
    /** A cover on another host. Never sent to devices, which would then contact that host. */
    remoteCoverUrl: string | null;
    /** JSON array of the titles of translations and other editions, which search also matches. */
    otherTitles: Generated<string>;
    /** JSON array of ISBN-13s. */
    otherIsbns: Generated<string>;
  };
  /** The index over `isbn13` and `otherIsbns` of catalogue books. */
  bookIsbns: { isbn13: string; bookId: string };
  /** The index over `otherTitles` of catalogue books, by `toMatchKey`. */
  bookOtherTitles: { matchKey: string; bookId: string };
}

export type BookRow = Selectable<BookTables['books']>;
