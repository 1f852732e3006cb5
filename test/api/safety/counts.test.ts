import { createReaders, reportTarget } from '../../support/moderation';
import { publishRoadmap } from '../../support/roadmaps';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const WITH_ACTOR = { likeCount: 2, commentCount: 2, companionCount: 2 };
const WITHOUT_ACTOR = { likeCount: 1, commentCount: 1, companionCount: 1 };

const server = setUpTestServer();
let author: TestReader;
let actor: TestReader;
let viewer: TestReader;
let moderator: TestReader;
let postId: string;
let roadmap: { roadmapId: string };

beforeEach(async () => {
  [author, actor, viewer] = await createReaders(server, 3);
  moderator = await server.createReader({ role: 'moderator' });
  postId = (await author.api.createPost({ type: 'review', text: 'A post' })).id;
  roadmap = await publishRoadmap(author);
  for (const { api } of [author, actor]) {
    await api.setPostLike({ postId });
    await api.createComment({ postId, text: 'A comment' });
    await api.joinRoadmap(roadmap);
  }
});

async function getCounts({ api }: TestReader) {
  const { likeCount, commentCount } = await api.getPost({ postId });
  const { companionCount } = await api.getSharedRoadmap(roadmap);
  return { likeCount, commentCount, companionCount };
}

const blockActor = () => viewer.api.blockReader({ userId: actor.id });
const suspendActor = () => moderator.api.suspendReader({ userId: actor.id, reason: 'Spam' });

test.each([
  ['whom the viewer blocked', blockActor],
  ['who blocked the viewer', () => actor.api.blockReader({ userId: viewer.id })],
  ['who is suspended', suspendActor],
  ['who is both blocked and suspended', () => blockActor().then(suspendActor)],
])('counts omit a reader %s', async (_name, excludeActor) => {
  await excludeActor();

  expect(await getCounts(viewer)).toEqual(WITHOUT_ACTOR);
});

test("a block leaves a third reader's counts unchanged", async () => {
  await blockActor();

  expect(await getCounts(author)).toEqual(WITH_ACTOR);
});

test('the response to a like omits a blocked reader', async () => {
  await blockActor();

  expect(await viewer.api.setPostLike({ postId })).toEqual({ isLiked: true, likeCount: 2 });
});

test('the count of a long thread omits a blocked reader', async () => {
  await Promise.all(
    Array.from({ length: 201 }, () => actor.api.createComment({ postId, text: 'Again' })),
  );

  await blockActor();

  expect(await getCounts(viewer)).toEqual(WITHOUT_ACTOR);
});

test('a hidden comment is counted for its author alone', async () => {
  const { id } = await actor.api.createComment({ postId, text: 'Reported' });

  await reportTarget(server, { targetType: 'comment', targetId: id }, 3);

  expect(await getCounts(actor)).toMatchObject({ commentCount: 3 });
  expect(await getCounts(viewer)).toMatchObject({ commentCount: 2 });
});

test('lifting a suspension counts the reader again', async () => {
  await suspendActor();

  await moderator.api.liftSuspension({ userId: actor.id });

  expect(await getCounts(viewer)).toEqual(WITH_ACTOR);
});

test('erasing a suspended reader does not subtract them again', async () => {
  const { email } = actor;
  await suspendActor();
  await server.guest.requestSignInCode({ email });

  await server.guest.requestSuspendedDeletion({ email, code: server.smtp.getLatestCode(email) });
  await server.runJobs();

  expect(await getCounts(viewer)).toEqual(WITHOUT_ACTOR);
});

test.each([
  ['withdrawing a like', () => actor.api.setPostLike({ postId, isLiked: false })],
  ['leaving a roadmap', () => actor.api.leaveRoadmap(roadmap)],
])('a reader who is suspended while %s is subtracted once', async (_name, sendRequest) => {
  // The rate limiter runs after authentication and before the handler.
  jest.spyOn(server.context.rateLimiters.write, 'consume').mockImplementationOnce(suspendActor);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await getCounts(viewer)).toEqual(WITHOUT_ACTOR);
});
