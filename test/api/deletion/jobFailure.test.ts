import { createAuthoredContent, type AuthoredContent } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { findPhotoFiles, findTablesContaining } from './storedData';

const server = setUpTestServer();

/** Makes the last statement of the user's erasure fail, through a foreign key with no cascade. */
function createBlockingReference(userId: string) {
  return server.context.transaction(async ({ db }) => {
    await db.schema
      .createTable('blockingReferences')
      .addColumn('userId', 'text', (column) => column.references('users.id'))
      .execute();
    await db.insertInto('blockingReferences').values({ userId }).execute();
  });
}

function dropBlockingReference() {
  return server.context.transaction(({ db }) =>
    db.schema.dropTable('blockingReferences').ifExists().execute(),
  );
}

describe("when one account's erasure fails", () => {
  let failing: AuthoredContent;
  let next: AuthoredContent;

  beforeEach(async () => {
    const contents = [await createAuthoredContent(server), await createAuthoredContent(server)];
    [failing, next] = contents.sort((a, b) => a.author.id.localeCompare(b.author.id));
    await createBlockingReference(failing.author.id);
    for (const { author } of contents) await author.api.requestDeletion({ erasePosts: true });
    await expect(server.runJobs()).rejects.toThrow('1 erasures failed');
  });
  afterEach(dropBlockingReference);

  test('its earlier steps are rolled back', async () => {
    const post = await failing.host.api.getPost({ postId: failing.post.id });

    expect(post.text).toBe('A post');
  });

  test('the next account is erased with its files', async () => {
    expect(await findTablesContaining(server, [next.author.id])).toEqual([]);
    expect(await findPhotoFiles(server, [next.avatar.id, next.photo.id])).toEqual([]);
  });

  test('a later run erases it', async () => {
    await dropBlockingReference();

    await server.runJobs();

    expect(await findTablesContaining(server, [failing.author.id])).toEqual([]);
  });
});

test('concurrent job runs subtract a review once', async () => {
  const { author, host, bookId } = await createAuthoredContent(server);
  await host.api.saveReview({ bookId, text: 'Wonderful', rating: 5 });
  await author.api.requestDeletion();

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await server.guest.getBook({ bookId })).toMatchObject({
    reviewCount: 1,
    averageRating: 5,
  });
});
