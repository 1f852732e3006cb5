import { reportTarget } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createThoughtFixture } from './thoughtFixtures';

const server = setUpTestServer();

describe.each([
  { kind: 'thought', targetType: 'post', idField: 'postId' },
  { kind: 'reply', targetType: 'comment', idField: 'replyId' },
] as const)('a reported $kind', ({ kind, targetType, idField }) => {
  async function createReportedItem() {
    const target = { targetType, targetId: (await createThoughtFixture(server))[idField] };
    await reportTarget(server, target);
    const { api } = await server.createReader({ role: 'moderator' });
    return { api, target };
  }

  test('has its own kind in the queue', async () => {
    const { api, target } = await createReportedItem();

    expect((await api.listReportedItems()).items[0]).toMatchObject({ ...target, kind });
  });

  test('has its own kind in the decisions', async () => {
    const { api, target } = await createReportedItem();

    await api.decideReportedItem({ ...target, action: 'hide' });

    expect((await api.listDecisions()).items[0]).toMatchObject({ target, kind });
  });
});
