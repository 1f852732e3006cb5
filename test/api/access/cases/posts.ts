import { insertBook } from '../../../support/insertBook';
import type { TestReader, TestServer } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

const DRAFT = { type: 'experience', text: 'Read on the train' } as const;

async function createPost(owner: TestReader) {
  const { id } = await owner.api.createPost(DRAFT);
  return { postId: id };
}

export async function createPrivateBook(owner: TestReader, server: TestServer) {
  return { bookId: await insertBook(server, { ownerId: owner.id, title: PRIVATE_TEXT }) };
}

export const postCases: AccessCases = {
  listPosts: { expectedStatus: 200 },
  listBookPosts: { createInput: createPrivateBook, expectedStatus: 404 },
  getPost: { createInput: createPost, expectedStatus: 200 },
  createPost: {
    createInput: async (owner, server) => ({
      ...DRAFT,
      ...(await createPrivateBook(owner, server)),
      sharePrivateBook: true,
    }),
    expectedStatus: 404,
  },
  deletePost: { createInput: createPost, expectedStatus: 404 },
  setPostLike: { createInput: createPost, expectedStatus: 200, changesOwnerRows: true },
  listComments: { createInput: createPost, expectedStatus: 200 },
  createComment: {
    createInput: async (owner) => ({ ...(await createPost(owner)), text: 'So did I' }),
    expectedStatus: 201,
    changesOwnerRows: true,
  },
  deleteComment: {
    async createInput(owner) {
      const { id } = await owner.api.createComment({ ...(await createPost(owner)), text: 'Twice' });
      return { commentId: id };
    },
    expectedStatus: 404,
  },
};
