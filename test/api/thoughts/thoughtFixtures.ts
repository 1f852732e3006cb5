import type { EntryChange } from '@reading-habit/core/log/rows';
import { insertBook } from '../../support/insertBook';
import { createEntryChange } from '../../support/logRows';
import { createReaders } from '../../support/moderation';
import type { TestReader, TestServer } from '../../support/testServer';

export const THOUGHT_TEXT = 'Spoiler: the narrator did it';
export const REPLY_TEXT = 'Spoiler: and so did the butler';
export const SPOILER_PATTERN = /Spoiler:/;
export const DRAFT = { percent: 71, text: THOUGHT_TEXT };

export async function syncEntry({ api }: TestReader, fields: Partial<EntryChange>) {
  const { rejected } = await api.syncLog({ cursor: 0, entries: [createEntryChange(fields)] });
  expect(rejected).toEqual([]);
}

/** A thought at 71% with its author's reply, and a viewer who has not started the book. */
export async function createThoughtFixture(server: TestServer) {
  const [author, viewer] = await createReaders(server, 2);
  const bookId = await insertBook(server, { pageCount: 280 });
  const { id: postId } = await author.api.createThought({ bookId, ...DRAFT });
  const { id: replyId } = await author.api.createComment({ postId, text: REPLY_TEXT });
  return { author, viewer, bookId, postId, replyId };
}
