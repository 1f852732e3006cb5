import { randomUUID } from 'node:crypto';
import { createCsv, importFile } from '../../support/imports';
import {
  createEntryChange,
  createNoteChange,
  createPrivateBookChange,
  createSessionChange,
  LOG_BOOK_ID as bookId,
} from '../../support/logRows';
import { createJpeg } from '../../support/testPhotos';
import type { TestReader, TestServer } from '../../support/testServer';

/** Part of every text that erasure must remove. One word, so that folding leaves it intact. */
const ERASED_TEXT = 'erasedtextmarker';
/** The text of the reader's posts, thoughts and comments. */
export const POSTED_TEXT = 'postedtextmarker';

interface Fixture {
  server: TestServer;
  reader: TestReader;
  friend: TestReader;
  moderator: TestReader;
}

async function uploadPhoto({ api }: TestReader) {
  const photo = await api.uploadPhoto({}, { file: await createJpeg() });
  return photo.id;
}

async function populateLog({ server, reader, friend }: Fixture) {
  const privateBook = createPrivateBookChange(reader.id, { title: ERASED_TEXT });
  await reader.api.startChallengeRun({ length: 30 });
  await reader.api.createReminder({ time: '21:00', weekdays: [1] });
  await reader.api.syncLog({
    cursor: 0,
    privateBooks: [privateBook],
    entries: [
      createEntryChange({ currentPage: 270, percent: 90, tags: [ERASED_TEXT] }),
      createEntryChange({ bookId: privateBook.id, status: 'finished' }),
    ],
    sessions: [createSessionChange(server.clock.now(), { note: ERASED_TEXT })],
    notes: [createNoteChange({ text: ERASED_TEXT })],
    goals: [{ id: '2026', bookCount: 12, updatedAt: 1 }],
  });
  await importFile(server, reader, createCsv([{ Title: `${ERASED_TEXT} II`, Author: 'A. Holt' }]));
  await friend.api.syncLog({
    cursor: 0,
    entries: [createEntryChange({ currentPage: 30, percent: 10 })],
  });
}

async function createSharedRoadmap({ api }: TestReader, text: string, stepBookId: string) {
  const steps = [{ bookId: stepBookId, reason: text }];
  const { id: roadmapId } = await api.createRoadmap({ title: text, steps });
  await api.publishRoadmap({ roadmapId, sharePrivateBooks: true });
  return { roadmapId };
}

async function populateRoadmaps({ reader, friend }: Fixture) {
  const ownRoadmap = await createSharedRoadmap(reader, ERASED_TEXT, bookId);
  await friend.api.joinRoadmap(ownRoadmap);
  await friend.api.createReport({
    targetType: 'roadmap',
    targetId: ownRoadmap.roadmapId,
    reason: 'Spam',
  });

  const friendRoadmap = await createSharedRoadmap(friend, 'London below', bookId);
  for (const { api } of [reader, friend]) await api.joinRoadmap(friendRoadmap);

  const sharedBook = createPrivateBookChange(reader.id);
  await reader.api.syncLog({ cursor: 0, privateBooks: [sharedBook] });
  const copiedRoadmap = await friend.api.copyRoadmap(
    await createSharedRoadmap(reader, 'Cornwall', sharedBook.id),
  );
  return { friendRoadmap, copiedRoadmap };
}

async function populateRelations({ server, reader, friend }: Fixture) {
  await reader.api.registerDeviceToken({ token: ERASED_TEXT + randomUUID(), platform: 'ios' });
  await reader.api.followReader({ userId: friend.id });
  await friend.api.followReader({ userId: reader.id });
  const blockedReader = await server.createReader();
  await reader.api.blockReader({ userId: blockedReader.id });
  await blockedReader.api.blockReader({ userId: reader.id });
}

async function populateContent({ reader, friend }: Fixture, photoId: string) {
  const text = POSTED_TEXT;
  const post = await reader.api.createPost({ type: 'experience', text, photoIds: [photoId] });
  await friend.api.createComment({ postId: post.id, text: 'Agreed' });
  await friend.api.setPostLike({ postId: post.id });

  const friendPost = await friend.api.createPost({ type: 'experience', text: 'Read all night' });
  const comment = await reader.api.createComment({ postId: friendPost.id, text });
  await reader.api.setPostLike({ postId: friendPost.id });

  await reader.api.createThought({ bookId, percent: 5, text });
  const friendThought = await friend.api.createThought({ bookId, percent: 99, text: 'The door!' });
  await reader.api.revealThought({ thoughtId: friendThought.id });

  const review = await reader.api.saveReview({ bookId, text: ERASED_TEXT, rating: 1 });
  await friend.api.saveReview({ bookId, text: 'Wonderful', rating: 5 });
  return { post, friendPost, comment, review };
}

async function populateModeration(
  { reader, friend, moderator }: Fixture,
  { post, friendPost, comment, review }: Awaited<ReturnType<typeof populateContent>>,
) {
  const deletedPost = await reader.api.createPost({ type: 'experience', text: ERASED_TEXT });
  const openTargets = [
    { targetType: 'profile', targetId: reader.id },
    { targetType: 'post', targetId: post.id },
    { targetType: 'post', targetId: deletedPost.id },
  ] as const;
  const dismissedTargets = [
    { targetType: 'review', targetId: review.id },
    { targetType: 'comment', targetId: comment.id },
  ] as const;
  for (const target of [...openTargets, ...dismissedTargets]) {
    await friend.api.createReport({ ...target, reason: 'Spam' });
  }
  for (const target of dismissedTargets) {
    await moderator.api.decideReportedItem({ ...target, action: 'dismiss' });
  }
  await reader.api.deletePost({ postId: deletedPost.id });
  await reader.api.createReport({
    targetType: 'post',
    targetId: friendPost.id,
    reason: ERASED_TEXT,
  });
}

/** Creates an editor who has used every feature, and the readers who interacted with them. */
export async function populateAccount(server: TestServer) {
  const reader = await server.createReader({ role: 'editor' });
  const friend = await server.createReader();
  const moderator = await server.createReader({ role: 'moderator' });
  const fixture = { server, reader, friend, moderator };

  const avatarPhotoId = await uploadPhoto(reader);
  const postPhotoId = await uploadPhoto(reader);
  const unattachedPhotoId = await uploadPhoto(reader);
  const coverPhotoId = await uploadPhoto(reader);
  await reader.api.updateAccount({ bio: ERASED_TEXT, avatarPhotoId });
  await reader.api.createCuration({
    title: 'Three to start with',
    bookIds: [bookId, 'dune', 'emma'],
    coverPhotoId,
    status: 'published',
  });
  await populateLog(fixture);
  const roadmaps = await populateRoadmaps(fixture);
  await populateRelations(fixture);
  const content = await populateContent(fixture, postPhotoId);
  await populateModeration(fixture, content);

  const photoIds = [avatarPhotoId, postPhotoId, unattachedPhotoId];
  const personalValues = [reader.id, reader.email, reader.nickname, ERASED_TEXT, ...photoIds];
  return {
    reader,
    friend,
    moderator,
    ...content,
    ...roadmaps,
    photoIds,
    coverPhotoId,
    personalValues,
  };
}
