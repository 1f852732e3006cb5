import { createPrivateBookChange } from '../../../support/logRows';
import type { TestReader } from '../../../support/testServer';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';
import { createRoadmap } from './roadmaps';

const DROP = { droppedBookId: 'dune', reason: 'notForMe' } as const;

/** The owner joins it, and its private book holds private text in every unshared field. */
async function createPublishedRoadmap({ id: ownerId, api }: TestReader) {
  const book = createPrivateBookChange(ownerId, {
    subjects: [PRIVATE_TEXT],
    series: { name: PRIVATE_TEXT, position: 1 },
  });
  await api.syncLog({ cursor: 0, privateBooks: [book] });
  const steps = [{ bookId: 'dune' }, { bookId: book.id, reason: PRIVATE_TEXT }];
  const { id: roadmapId } = await api.createRoadmap({ title: 'Deserts', steps });
  await api.publishRoadmap({ roadmapId, sharePrivateBooks: true });
  await api.joinRoadmap({ roadmapId });
  return { roadmapId };
}

async function createBothRoadmaps(owner: TestReader) {
  await createRoadmap(owner);
  await createPublishedRoadmap(owner);
  return {};
}

export const companionCases: AccessCases = {
  publishRoadmap: { createInput: createRoadmap, expectedStatus: 404 },
  unpublishRoadmap: { createInput: createPublishedRoadmap, expectedStatus: 404 },
  getSharedRoadmap: { createInput: createRoadmap, expectedStatus: 404 },
  listBookRoadmaps: {
    createInput: async (owner) => ({ ...(await createBothRoadmaps(owner)), bookId: 'dune' }),
    expectedStatus: 200,
  },
  copyRoadmap: { createInput: createPublishedRoadmap, expectedStatus: 201 },
  joinRoadmap: { createInput: createPublishedRoadmap, expectedStatus: 200, changesOwnerRows: true },
  leaveRoadmap: { createInput: createPublishedRoadmap, expectedStatus: 204 },
  getJoinedRoadmaps: { createInput: createBothRoadmaps, expectedStatus: 200 },
  listCompanions: { createInput: createPublishedRoadmap, expectedStatus: 403 },
  getFeaturedCompanions: { createInput: createPublishedRoadmap, expectedStatus: 403 },
  suggestReroutes: {
    createInput: async (owner) => ({ ...(await createRoadmap(owner)), ...DROP }),
    expectedStatus: 404,
  },
  rerouteRoadmap: {
    createInput: async (owner) => ({ ...(await createRoadmap(owner)), ...DROP, newBookId: 'emma' }),
    expectedStatus: 404,
  },
  suggestReaders: { createInput: createBothRoadmaps, expectedStatus: 200 },
};
