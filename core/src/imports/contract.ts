import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { createTextSchema, idSchema, localDateSchema, timestampSchema } from '../schemas';
import { DATE_ORDERS, IMPORT_STATUSES, MAX_FILE_NAME_LENGTH, MAX_IMPORT_BYTES } from './rules';

const problemSchema = v.object({
  /** 1 is the first row under the header. Blank rows are not counted. */
  row: v.number(),
  title: v.string(),
  message: v.string(),
});
export type ImportProblem = v.InferOutput<typeof problemSchema>;

const ambiguousDateSchema = v.object({
  text: v.string(),
  dmy: localDateSchema,
  mdy: localDateSchema,
});
export type AmbiguousDate = v.InferOutput<typeof ambiguousDateSchema>;

const importErrorSchema = v.object({
  code: v.picklist(['ambiguous_dates', 'limit_exceeded', 'internal_error']),
  message: v.string(),
  /** With `ambiguous_dates`: one of the file's dates, and its two readings. */
  example: v.optional(ambiguousDateSchema),
});
export type ImportError = v.InferOutput<typeof importErrorSchema>;

const importSummarySchema = v.object({
  id: v.string(),
  fileName: v.nullable(v.string()),
  status: v.picklist(IMPORT_STATUSES),
  /** Set when the import has failed, in which case it has changed nothing. */
  error: v.nullable(importErrorSchema),
  rows: v.number(),
  /** The rows that are now in the log, merged ones included. */
  imported: v.number(),
  /** The imported rows whose book is not in the catalogue. */
  privateRows: v.number(),
  /** The imported rows that the log already held. */
  unchangedRows: v.number(),
  /** The books that an undo left in the log, because the reader had changed them. */
  keptBooks: v.number(),
  createdAt: timestampSchema,
});
export type ImportSummary = v.InferOutput<typeof importSummarySchema>;

const importReportSchema = v.object({
  ...importSummarySchema.entries,
  problems: v.array(problemSchema),
  problemCount: v.number(),
});
export type ImportReport = v.InferOutput<typeof importReportSchema>;

const importIdSchema = v.object({ importId: idSchema });

export const importEndpoints = {
  startImport: {
    summary: 'Import a Goodreads, StoryGraph or LibraryThing export, or a sheet of titles',
    method: 'POST',
    path: '/imports',
    access: 'reader',
    input: v.object({
      dateOrder: v.optional(v.picklist(DATE_ORDERS)),
      fileName: v.optional(createTextSchema(1, MAX_FILE_NAME_LENGTH)),
    }),
    upload: true,
    maxBodyBytes: MAX_IMPORT_BYTES,
    output: v.object({ id: v.string() }),
    status: 202,
    rateLimit: 'expensive',
    errors: ['import_active'],
  },
  listImports: {
    summary: "List the reader's imports, newest first",
    method: 'GET',
    path: '/imports',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(importSummarySchema),
  },
  getImport: {
    summary: "Get an import's progress and report",
    method: 'GET',
    path: '/imports/:importId',
    access: 'reader',
    input: importIdSchema,
    output: importReportSchema,
    errors: ['not_found'],
  },
  undoImport: {
    summary: 'Undo a running or done import, except for the books changed since',
    method: 'POST',
    path: '/imports/:importId/undo',
    access: 'reader',
    input: importIdSchema,
    output: importReportSchema,
    status: 202,
    rateLimit: 'expensive',
    errors: ['not_found', 'import_active'],
  },
} satisfies Endpoints;
