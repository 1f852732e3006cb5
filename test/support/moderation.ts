import type { ReportTarget } from '@reading-habit/core/moderation/contract';
import { insertBook } from './insertBook';
import { publishRoadmap } from './roadmaps';
import { createJpeg } from './testPhotos';
import type { TestServer } from './testServer';

export type AuthoredContent = Awaited<ReturnType<typeof createAuthoredContent>>;

export function createReaders(server: TestServer, readerCount: number) {
  return Promise.all(Array.from({ length: readerCount }, () => server.createReader()));
}

/** Creates an author with one item of each reportable type. The comment is on `hostPost`. */
export async function createAuthoredContent(server: TestServer) {
  const [author, host] = await createReaders(server, 2);
  const bookId = await insertBook(server);
  const avatar = await author.api.uploadPhoto({}, { file: await createJpeg() });
  const photo = await author.api.uploadPhoto({}, { file: await createJpeg() });
  await author.api.updateAccount({ bio: 'A bio', avatarPhotoId: avatar.id });
  const hostPost = await host.api.createPost({ type: 'experience', text: 'A host post' });
  const post = await author.api.createPost({
    type: 'review',
    text: 'A post',
    bookId,
    photoIds: [photo.id],
  });
  const comment = await author.api.createComment({ postId: hostPost.id, text: 'A comment' });
  const review = await author.api.saveReview({ bookId, text: 'A review', rating: 2 });
  const { roadmapId } = await publishRoadmap(author, [bookId]);
  const targets = {
    post: { targetType: 'post', targetId: post.id },
    comment: { targetType: 'comment', targetId: comment.id },
    review: { targetType: 'review', targetId: review.id },
    profile: { targetType: 'profile', targetId: author.id },
    roadmap: { targetType: 'roadmap', targetId: roadmapId },
  } as const;
  await author.api.followReader({ userId: host.id });
  return { author, host, bookId, avatar, photo, hostPost, post, roadmapId, targets };
}

/** Reports `target` from new accounts, one after another, and returns those readers. */
export async function reportTarget(server: TestServer, target: ReportTarget, reporterCount = 1) {
  const reporters = await createReaders(server, reporterCount);
  for (const { api } of reporters) await api.createReport({ ...target, reason: 'Spam' });
  return reporters;
}
