import { REPORT_TARGET_TYPES } from '@reading-habit/core/moderation/rules';
import {
  createAuthoredContent,
  createReaders,
  reportTarget,
  type AuthoredContent,
} from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();
let content: AuthoredContent;
let author: TestReader;
let moderator: TestReader;

beforeEach(async () => {
  content = await createAuthoredContent(server);
  author = content.author;
  moderator = await server.createReader({ role: 'moderator' });
});

async function findQueueItem(targetType = 'post') {
  const { items } = await moderator.api.listReportedItems();
  return items.find(({ targetId }) => targetId === content.targets[targetType].targetId);
}

const reportPost = ({ api }: TestReader, reason = 'Spam') =>
  api.createReport({ ...content.targets.post, reason });

const decidePost = (action: 'hide' | 'dismiss' | 'restore') =>
  moderator.api.decideReportedItem({ ...content.targets.post, action });

const isPostHidden = async () => (await author.api.getPost({ postId: content.post.id })).hidden;

describe('reporting', () => {
  test('the third reporter hides the item, and the second does not', async () => {
    await reportTarget(server, content.targets.post, 2);
    expect(await isPostHidden()).toBe(false);

    await reportTarget(server, content.targets.post);
    expect(await isPostHidden()).toBe(true);
  });

  test("one reader's concurrent reports count once", async () => {
    const reports = await Promise.all(
      ['a', 'b', 'c'].map((text) => reportPost(content.host, text)),
    );

    expect(new Set(reports.map(({ id }) => id)).size).toBe(1);
    expect(await isPostHidden()).toBe(false);
  });

  test.each([3, 8])('%i concurrent reporters hide the item with three reports', async (count) => {
    const reporters = await createReaders(server, count);

    await Promise.allSettled(reporters.map((reporter) => reportPost(reporter)));

    expect(await isPostHidden()).toBe(true);
    expect((await findQueueItem()).versions[0].reports).toHaveLength(3);
  });

  test.each(REPORT_TARGET_TYPES)('an author cannot report their own %s', async (targetType) => {
    const request = author.api.createReport({ ...content.targets[targetType], reason: 'Spam' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a comment under a hidden post cannot be reported', async () => {
    await reportTarget(server, { targetType: 'post', targetId: content.hostPost.id }, 3);

    const request = reportTarget(server, content.targets.comment);

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
    expect(await findQueueItem('comment')).toBeUndefined();
  });

  test.each([0, 501])('a reason of %i characters is refused', async (length) => {
    const request = reportPost(content.host, 'x'.repeat(length));

    await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('the queue', () => {
  test('shows an item in full, with its reports', async () => {
    const [reporter] = await reportTarget(server, content.targets.post);

    expect(await findQueueItem()).toMatchObject({
      author: { nickname: author.nickname },
      context: 'Quiet Rivers',
      isAutoHidden: false,
      versions: [
        {
          snapshot: { text: 'A post', photos: [{ id: content.photo.id }] },
          isCurrent: true,
          reports: [{ reason: 'Spam', reporter: { nickname: reporter.nickname } }],
        },
      ],
    });
  });

  test('shows an item whose author blocked the moderator', async () => {
    await author.api.blockReader({ userId: moderator.id });
    await reportTarget(server, content.targets.post);

    expect(await findQueueItem()).toMatchObject({ versions: [{ snapshot: { text: 'A post' } }] });
  });

  test('keeps the reported text beside an edit', async () => {
    await reportTarget(server, content.targets.review);

    await author.api.saveReview({ bookId: content.bookId, text: 'Harmless' });

    expect((await findQueueItem('review')).versions).toMatchObject([
      { snapshot: { text: 'A review', rating: 2 }, isCurrent: false },
      { snapshot: { text: 'Harmless' }, isCurrent: true, reports: [] },
    ]);
  });

  test("keeps a deleted post's text and photo", async () => {
    await reportTarget(server, content.targets.post);

    await author.api.deletePost({ postId: content.post.id });
    await server.runJobs();

    const { versions } = await findQueueItem();
    expect(versions).toMatchObject([{ snapshot: { text: 'A post' }, isCurrent: false }]);
    const photoBytes = await moderator.api.getReportedPhoto({ photoId: content.photo.id });
    expect(photoBytes.byteLength).toBeGreaterThan(0);
  });

  test('gives a moderator no photo that was not reported', async () => {
    const request = moderator.api.getReportedPhoto({ photoId: content.photo.id });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a dismissal', () => {
  test('spends the reports, so that repeating them changes nothing', async () => {
    const reporters = await reportTarget(server, content.targets.post, 3);
    await decidePost('dismiss');

    for (const reporter of reporters) await reportPost(reporter);

    expect(await isPostHidden()).toBe(false);
    expect(await findQueueItem()).toBeUndefined();
  });

  test('restarts the count for new reporters', async () => {
    await reportTarget(server, content.targets.post, 2);
    await decidePost('dismiss');

    await reportTarget(server, content.targets.post, 2);

    expect(await findQueueItem()).toMatchObject({ isAutoHidden: false });
  });

  test('lets the same reader report an edited version', async () => {
    const { review } = content.targets;
    const [reporter] = await reportTarget(server, review);
    await moderator.api.decideReportedItem({ ...review, action: 'dismiss' });
    await author.api.saveReview({ bookId: content.bookId, text: 'Worse' });

    await reporter.api.createReport({ ...review, reason: 'Spam' });

    expect((await findQueueItem('review')).versions).toMatchObject([
      { snapshot: { text: 'Worse' } },
    ]);
  });
});

describe('a decision', () => {
  beforeEach(() => reportTarget(server, content.targets.post));

  test('to hide needs only one report, and closes the item', async () => {
    await decidePost('hide');

    expect(await isPostHidden()).toBe(true);
    expect(await findQueueItem()).toBeUndefined();
  });

  test('to hide can be reversed', async () => {
    await decidePost('hide');
    await decidePost('restore');

    expect(await isPostHidden()).toBe(false);
  });

  test('is recorded', async () => {
    await decidePost('hide');

    expect((await moderator.api.listDecisions()).items[0]).toMatchObject({
      action: 'hide',
      moderator: { id: moderator.id },
      reader: { id: author.id },
      target: content.targets.post,
      detail: 'A post',
      canRestore: true,
    });
  });

  test('that loses a race is refused', async () => {
    const results = await Promise.allSettled([decidePost('hide'), decidePost('dismiss')]);

    const rejections = results.filter(({ status }) => status === 'rejected');
    expect(rejections).toMatchObject([{ reason: { code: 'decision_conflict' } }]);
    expect(await isPostHidden()).toBe(results[0].status === 'fulfilled');
  });

  test("releases a deleted post's photo for clean-up", async () => {
    await author.api.deletePost({ postId: content.post.id });

    await decidePost('hide');
    await server.runJobs();

    const photoQuery = server.context.db.selectFrom('photos').select('id');
    expect(await photoQuery.where('id', '=', content.photo.id).execute()).toEqual([]);
  });
});

test('editing a hidden profile does not unhide it', async () => {
  await reportTarget(server, content.targets.profile, 3);

  await author.api.updateAccount({ bio: 'Harmless' });

  expect(await author.api.getProfile({ userId: author.id })).toMatchObject({ hidden: true });
});
