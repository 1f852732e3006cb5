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
  };
}

export type BookRow = Selectable<BookTables['books']>;
