import * as v from 'valibot';
import { bookSummarySchema } from '../books/contract';
import { bookFieldsSchema, createBookTextSchema } from '../books/fields';
import { MAX_DESCRIPTION_LENGTH } from '../books/rules';
import type { Endpoints } from '../endpoint';
import { idSchema } from '../schemas';

/** It has no cover address, so that no account can choose what the server fetches. */
export const catalogueBookFieldsSchema = v.object({
  ...bookFieldsSchema.entries,
  authors: v.pipe(bookFieldsSchema.entries.authors, v.nonEmpty('Name at least one author')),
  description: v.nullable(createBookTextSchema(MAX_DESCRIPTION_LENGTH)),
});
export type CatalogueBookFields = v.InferOutput<typeof catalogueBookFieldsSchema>;

const optionalEntries = v.partial(catalogueBookFieldsSchema).entries;

export const catalogueEditingEndpoints = {
  addCatalogueBook: {
    summary: 'Add a book to the catalogue',
    method: 'POST',
    path: '/books',
    access: 'editor',
    input: v.object({
      ...optionalEntries,
      ...v.pick(catalogueBookFieldsSchema, ['title', 'authors']).entries,
    }),
    output: bookSummarySchema,
    status: 201,
    errors: ['duplicate_book'],
  },
  correctCatalogueBook: {
    summary: 'Correct a catalogue book. An absent field is unchanged, and null clears it',
    method: 'PATCH',
    path: '/books/:bookId',
    access: 'editor',
    input: v.object({ bookId: idSchema, ...optionalEntries }),
    output: bookSummarySchema,
    errors: ['not_found', 'duplicate_book'],
  },
} satisfies Endpoints;
