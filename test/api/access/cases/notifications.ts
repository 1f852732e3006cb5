import type { TestReader, TestServer } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

async function createNotification(owner: TestReader, server: TestServer) {
  const { id: postId } = await owner.api.createPost({ type: 'experience', text: 'A post' });
  const commenter = await server.createReader();
  await commenter.api.createComment({ postId, text: PRIVATE_TEXT });
  return {};
}

export const notificationCases: AccessCases = {
  listNotifications: { createInput: createNotification, expectedStatus: 200 },
  countUnreadNotifications: { createInput: createNotification, expectedStatus: 200 },
  markNotificationsRead: {
    async createInput(owner, server) {
      await createNotification(owner, server);
      return { maxCreatedAt: server.clock.now() };
    },
    expectedStatus: 204,
  },
  registerDeviceToken: {
    async createInput(owner) {
      await owner.api.registerDeviceToken({ token: `token-of-${owner.id}`, platform: 'ios' });
      return { token: 'another-token', platform: 'ios' };
    },
    expectedStatus: 204,
  },
};
