import type { TestReader } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

const ROADMAP = { idempotencyKey: 'same-key', title: 'Deserts', steps: [{ bookId: 'dune' }] };

export async function createRoadmap(owner: TestReader) {
  const { id } = await owner.api.createRoadmap({ ...ROADMAP, title: PRIVATE_TEXT });
  return { roadmapId: id };
}

export const roadmapCases: AccessCases = {
  generateRoadmap: { createInput: () => ({ bookId: 'dune' }), expectedStatus: 200 },
  suggestAlternatives: { createInput: () => ({ bookId: 'dune' }), expectedStatus: 200 },
  getRelatedBooks: { createInput: () => ({ bookId: 'dune' }), expectedStatus: 200 },
  createRoadmap: {
    async createInput(owner) {
      await createRoadmap(owner);
      return ROADMAP;
    },
    expectedStatus: 201,
  },
  listRoadmaps: {
    async createInput(owner) {
      await createRoadmap(owner);
      return {};
    },
    expectedStatus: 200,
  },
  getRoadmap: { createInput: createRoadmap, expectedStatus: 404 },
  updateRoadmap: {
    createInput: async (owner) => ({ ...(await createRoadmap(owner)), title: 'Renamed' }),
    expectedStatus: 404,
  },
  appendRoadmapStep: {
    createInput: async (owner) => ({ ...(await createRoadmap(owner)), bookId: 'the-hobbit' }),
    expectedStatus: 404,
  },
  deleteRoadmap: { createInput: createRoadmap, expectedStatus: 404 },
};
