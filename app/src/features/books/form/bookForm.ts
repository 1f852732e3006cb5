import type { Book } from '@reading-habit/core/books/contract';
import { seriesSchema } from '@reading-habit/core/books/fields';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import {
  catalogueBookFieldsSchema,
  type CatalogueBookFields,
} from '@reading-habit/core/catalogueEditing/contract';
import * as v from 'valibot';
import { messages } from './messages';

// Names such as "Martin Luther King, Jr." rule out the comma.
const LIST_SEPARATOR = ';';

const parseText = (text: string): string | null => text || null;
// Some keypads offer only a decimal comma.
const parseDecimal = (text: string): number | null => parseNumber(text.replace(',', '.'));
const parseNumber = (text: string): number | null => (text ? Number(text) : null);

function parseList(text: string): string[] {
  const items = text.split(LIST_SEPARATOR).map((item) => item.trim());
  return [...new Set(items)].filter(Boolean);
}

function createFieldSchema<Value>(
  parse: (text: string) => Value,
  schema: v.GenericSchema<Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(v.string(), v.trim(), v.transform(parse), schema);
}

const fields = catalogueBookFieldsSchema.entries;

export const bookFormSchema = v.pipe(
  v.object({
    title: fields.title,
    authors: createFieldSchema(parseList, fields.authors),
    pageCount: createFieldSchema(parseNumber, fields.pageCount),
    publishedYear: createFieldSchema(parseNumber, fields.publishedYear),
    isbn13: createFieldSchema(parseText, fields.isbn13),
    seriesName: createFieldSchema(parseText, v.nullable(seriesSchema.entries.name)),
    seriesPosition: createFieldSchema(parseDecimal, seriesSchema.entries.position),
    subjects: createFieldSchema(parseList, fields.subjects),
    description: createFieldSchema(parseText, fields.description),
  }),
  v.forward(
    v.check(
      ({ seriesName, seriesPosition }) => seriesName !== null || seriesPosition === null,
      messages.seriesNameRequired,
    ),
    ['seriesName'],
  ),
  v.transform(({ seriesName, seriesPosition, ...values }): CatalogueBookFields => ({
    ...values,
    series: seriesName === null ? null : { name: seriesName, position: seriesPosition },
  })),
);

export type BookFormValues = v.InferInput<typeof bookFormSchema>;

export function toBookFormValues(book: Partial<Book>): BookFormValues {
  return {
    title: book.title ?? '',
    authors: book.authors?.join(`${LIST_SEPARATOR} `) ?? '',
    pageCount: String(book.pageCount ?? ''),
    publishedYear: String(book.publishedYear ?? ''),
    isbn13: book.isbn13 ?? '',
    seriesName: book.series?.name ?? '',
    seriesPosition: String(book.series?.position ?? ''),
    subjects: book.subjects?.join(`${LIST_SEPARATOR} `) ?? '',
    description: book.description ?? '',
  };
}

/** Returns what a search for `query` says about the missing book. */
export function inferBookFromQuery(query: string): Partial<Book> {
  const isbn13 = parseIsbn(query);
  return isbn13 ? { isbn13 } : { title: query };
}
