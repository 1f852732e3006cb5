import * as v from 'valibot';
import { bookSummarySchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';
import {
  CURATION_STATUSES,
  MAX_CURATION_BOOKS,
  MAX_CURATION_NOTE_LENGTH,
  MAX_CURATION_TITLE_LENGTH,
  MIN_CURATION_BOOKS,
} from './rules';

export const curationTitleSchema = createTextSchema(1, MAX_CURATION_TITLE_LENGTH);
export const curationNoteSchema = createTextSchema(0, MAX_CURATION_NOTE_LENGTH);

/** The API's list holds book ids, and the editor's form holds whole books. */
export function createBookListSchema<Item>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(MIN_CURATION_BOOKS, `Add at least ${MIN_CURATION_BOOKS} books`),
    v.maxLength(MAX_CURATION_BOOKS, `A curation holds at most ${MAX_CURATION_BOOKS} books`),
  );
}

const bookIdsSchema = createBookListSchema(idSchema);
const statusSchema = v.picklist(CURATION_STATUSES);

const curationSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  note: v.string(),
  /** A draft's cover is served only with an editor's token. */
  coverUrl: v.nullable(v.string()),
  status: statusSchema,
  publishedAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
  bookCount: v.number(),
  previewBooks: v.array(bookSummarySchema),
});
export type CurationSummary = v.InferOutput<typeof curationSummarySchema>;

const curationSchema = v.object({
  ...curationSummarySchema.entries,
  books: v.array(bookSummarySchema),
});
export type Curation = v.InferOutput<typeof curationSchema>;

const newCurationSchema = v.object({
  idempotencyKey: v.optional(idSchema),
  title: curationTitleSchema,
  note: v.optional(curationNoteSchema, ''),
  coverPhotoId: v.nullish(idSchema, null),
  bookIds: bookIdsSchema,
  status: v.optional(statusSchema, 'draft'),
});
export type NewCuration = v.InferOutput<typeof newCurationSchema>;

const curationUpdateSchema = v.object({
  curationId: idSchema,
  title: v.optional(curationTitleSchema),
  note: v.optional(curationNoteSchema),
  coverPhotoId: v.nullish(idSchema),
  bookIds: v.optional(bookIdsSchema),
  status: v.optional(statusSchema),
});
export type CurationUpdate = v.InferOutput<typeof curationUpdateSchema>;

export const curationEndpoints = {
  listCurations: {
    summary: 'List the published curations, most recently published first',
    method: 'GET',
    path: '/curations',
    access: 'guest',
    input: v.object(pageInputEntries),
    output: createPageSchema(curationSummarySchema),
  },
  listEditableCurations: {
    summary: 'List the drafts and published curations of all editors, newest first',
    method: 'GET',
    path: '/editors/curations',
    access: 'editor',
    input: v.object(pageInputEntries),
    output: createPageSchema(curationSummarySchema),
  },
  getCuration: {
    summary: 'Get a curation with its books. Only editors can get a draft',
    method: 'GET',
    path: '/curations/:curationId',
    access: 'guest',
    input: v.object({ curationId: idSchema }),
    output: curationSchema,
    errors: ['not_found'],
  },
  createCuration: {
    summary: 'Create a curation. Requests with the same idempotencyKey write to the same curation',
    method: 'POST',
    path: '/curations',
    access: 'editor',
    input: newCurationSchema,
    output: curationSchema,
    status: 201,
    errors: ['not_found', 'duplicate_book'],
  },
  updateCuration: {
    summary: 'Edit, publish or unpublish a curation: an absent field is unchanged',
    method: 'PATCH',
    path: '/curations/:curationId',
    access: 'editor',
    input: curationUpdateSchema,
    output: curationSchema,
    errors: ['not_found', 'duplicate_book'],
  },
  deleteCuration: {
    summary: 'Delete a curation and its cover photo. Succeeds for an unknown id too',
    method: 'DELETE',
    path: '/curations/:curationId',
    access: 'editor',
    input: v.object({ curationId: idSchema }),
  },
} satisfies Endpoints;
