import * as v from 'valibot';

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
