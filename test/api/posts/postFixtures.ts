import type { Page } from '@reading-habit/core/paging';
import { insertBook } from '../../support/insertBook';
import { createJpeg } from '../../support/testPhotos';
import type { TestReader, TestServer } from '../../support/testServer';
import { openTestSocket } from '../../support/testSocket';

export const DRAFT = { type: 'experience', text: 'Read on the train' } as const;
export const NOT_FOUND = { code: 'not_found' };

export const listIds = (page: Page<{ id: string }>) => page.items.map(({ id }) => id);

export async function uploadPhoto(reader: TestReader) {
  return reader.api.uploadPhoto({}, { file: await createJpeg() });
}

export async function fetchStatus(server: TestServer, { token }: TestReader, path: string) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(server.url + path, { method: 'HEAD', headers })).status;
}

export function insertFriendship(server: TestServer, userId: string, friendId: string) {
  const rows = [
    { userId, followeeId: friendId, isMutual: 1, createdAt: 0 } as const,
    { userId: friendId, followeeId: userId, isMutual: 1, createdAt: 0 } as const,
  ];
  return server.context.transaction((tx) => tx.db.insertInto('follows').values(rows).execute());
}

/** A post with a book and a photo, its author, and a viewer who is the author's friend. */
export async function createPostFixture(server: TestServer) {
  const author = await server.createReader();
  const viewer = await server.createReader();
  await insertFriendship(server, author.id, viewer.id);
  const bookId = await insertBook(server);
  const photo = await uploadPhoto(author);
  const post = await author.api.createPost({ ...DRAFT, bookId, photoIds: [photo.id] });
  return { author, viewer, bookId, photo, post, postId: post.id };
}

/** Returns a function that lists the events that the post's topic has delivered so far. */
export async function subscribeToPost(server: TestServer, { token }: TestReader, postId: string) {
  const socket = await openTestSocket(server.url, { token, topics: [`post:${postId}`] });
  return async function listEvents() {
    await socket.flush();
    return socket.messages.filter(({ type }) => /^(post|comment)\./.test(type));
  };
}
