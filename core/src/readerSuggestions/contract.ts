import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import type { Endpoints } from '../endpoint';
import { MAX_READER_SUGGESTIONS, SUGGESTION_REASON_TYPES } from './rules';

const readerSuggestionSchema = v.object({
  reader: authorSchema,
  reason: v.object({
    type: v.picklist(SUGGESTION_REASON_TYPES),
    /** The title of the book or roadmap with which `type` ends. */
    title: v.string(),
  }),
});
export type ReaderSuggestion = v.InferOutput<typeof readerSuggestionSchema>;

export const readerSuggestionEndpoints = {
  suggestReaders: {
    summary: `Suggest up to ${MAX_READER_SUGGESTIONS} readers to follow, from public reviews and published roadmaps`,
    method: 'GET',
    path: '/reader-suggestions',
    access: 'reader',
    input: v.object({}),
    output: v.object({ suggestions: v.array(readerSuggestionSchema) }),
    rateLimit: 'search',
  },
} satisfies Endpoints;
