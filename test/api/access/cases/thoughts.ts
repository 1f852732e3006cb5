import { insertBook } from '../../../support/insertBook';
import type { AccessCases } from '../accessCase';
import { createPrivateBook } from './posts';

const DRAFT = { percent: 50, text: 'What a chapter' };

export const thoughtCases: AccessCases = {
  listThoughts: { createInput: createPrivateBook, expectedStatus: 404 },
  getThoughtSummary: { createInput: createPrivateBook, expectedStatus: 404 },
  createThought: {
    createInput: async (owner, server) => ({
      ...DRAFT,
      ...(await createPrivateBook(owner, server)),
    }),
    expectedStatus: 404,
  },
  revealThought: {
    async createInput(owner, server) {
      const { id } = await owner.api.createThought({ ...DRAFT, bookId: await insertBook(server) });
      return { thoughtId: id };
    },
    expectedStatus: 200,
  },
};
