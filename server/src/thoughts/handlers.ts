import type { thoughtEndpoints } from '@reading-habit/core/thoughts/contract';
import { getVisibleBook } from '../books/queries';
import type { Handlers } from '../http/handler';
import { getThoughtSummary, listThoughts } from './queries';
import { createThought, revealThought } from './writes';

// Only catalogue books have thoughts, so only an empty result can be that of an unknown book.
export const thoughtHandlers: Handlers<typeof thoughtEndpoints> = {
  async listThoughts(context, { input: { bookId, ...pageInput }, viewer }) {
    const page = await listThoughts(context.db, { bookId, viewerId: viewer.id }, pageInput);
    if (page.items.length === 0) await getVisibleBook(context.db, bookId, viewer.id);
    return page;
  },

  async getThoughtSummary(context, { input: { bookId }, viewer }) {
    const summary = await getThoughtSummary(context.db, { bookId, viewerId: viewer.id });
    if (summary.counts.length === 0) await getVisibleBook(context.db, bookId, viewer.id);
    return summary;
  },

  createThought: (context, { input, viewer }) =>
    context.transaction((tx) => createThought(tx, viewer.id, input)),

  revealThought: (context, { input: { thoughtId }, viewer }) =>
    context.transaction((tx) => revealThought(tx, viewer.id, thoughtId)),
};
