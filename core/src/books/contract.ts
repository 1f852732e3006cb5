import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { createTextSchema } from '../schemas';
import { MAX_NAME_LENGTH, MAX_SEARCH_QUERY_LENGTH } from './rules';

/** A book as lists show it and as the device stores it: everything but the description. */
export const bookSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  authors: v.array(v.string()),
  publishedYear: v.nullable(v.number()),
  isbn13: v.nullable(v.string()),
  /** Null when unknown, never 0. */
  pageCount: v.nullable(v.number()),
  coverUrl: v.nullable(v.string()),
  /** Most specific first. */
  subjects: v.array(v.string()),
  series: v.nullable(v.object({ name: v.string(), position: v.nullable(v.number()) })),
});
export type BookSummary = v.InferOutput<typeof bookSummarySchema>;

export const bookSchema = v.object({
  ...bookSummarySchema.entries,
  description: v.nullable(v.string()),
});
export type Book = v.InferOutput<typeof bookSchema>;

const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const bookEndpoints = {
  searchBooks: {
    summary: 'Search the catalogue by title, author, series or ISBN',
    method: 'GET',
    path: '/books',
    access: 'guest',
    rateLimit: 'search',
    input: v.object({ q: createTextSchema(1, MAX_SEARCH_QUERY_LENGTH), ...pageInputEntries }),
    output: createPageSchema(bookSchema),
  },
  listAuthorBooks: {
    summary: "List an author's books by year, with each series together and in order",
    method: 'GET',
    path: '/authors/:name/books',
    access: 'guest',
    rateLimit: 'search',
    input: v.object({ name: nameSchema, ...pageInputEntries }),
    output: createPageSchema(bookSummarySchema),
  },
  listSubjectBooks: {
    summary: 'List the books on a subject, best known first',
    method: 'GET',
    path: '/subjects/:name/books',
    access: 'guest',
    rateLimit: 'search',
    input: v.object({ name: nameSchema, ...pageInputEntries }),
    output: createPageSchema(bookSummarySchema),
  },
  listSeriesBooks: {
    summary: 'List the books of a series in reading order',
    method: 'GET',
    path: '/series/:name/books',
    access: 'guest',
    rateLimit: 'search',
    input: v.object({
      name: nameSchema,
      /** Keeps only this author's books, since unrelated series can share a name. */
      author: v.optional(nameSchema),
      ...pageInputEntries,
    }),
    output: createPageSchema(bookSummarySchema),
  },
} satisfies Endpoints;
