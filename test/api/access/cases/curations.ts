import { insertBook } from '../../../support/insertBook';
import type { TestReader, TestServer } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

async function createContent(_owner: TestReader, server: TestServer) {
  return { title: PRIVATE_TEXT, bookIds: ['dune', 'the-hobbit', await insertBook(server)] };
}

async function createDraft(owner: TestReader, server: TestServer) {
  const editor = await server.createReader({ role: 'editor' });
  const { id } = await editor.api.createCuration(await createContent(owner, server));
  return { curationId: id };
}

export const curationCases: AccessCases = {
  listCurations: {
    async createInput(owner, server) {
      await createDraft(owner, server);
      return {};
    },
    expectedStatus: 200,
  },
  listEditableCurations: { expectedStatus: 403 },
  getCuration: { createInput: createDraft, expectedStatus: 404 },
  createCuration: { createInput: createContent, expectedStatus: 403 },
  updateCuration: { createInput: createDraft, expectedStatus: 403 },
  deleteCuration: { createInput: createDraft, expectedStatus: 403 },
};
