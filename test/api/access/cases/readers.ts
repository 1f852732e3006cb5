import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

const createInput = (owner: TestReader) => ({ userId: owner.id });

export const readerCases: AccessCases = {
  searchReaders: { createInput: (owner) => ({ q: owner.nickname }), expectedStatus: 200 },
  getProfile: { createInput, expectedStatus: 200 },
  getFollowedIds: { expectedStatus: 200 },
  listRelatedReaders: {
    createInput: (owner) => ({ userId: owner.id, relation: 'followers' }),
    expectedStatus: 200,
  },
  followReader: { createInput, expectedStatus: 204, changesOwnerRows: true },
  unfollowReader: {
    async createInput(owner, server) {
      const input = createInput(await server.createReader());
      await owner.api.followReader(input);
      return input;
    },
    expectedStatus: 204,
  },
  listBlockedReaders: { expectedStatus: 200 },
  blockReader: { createInput, expectedStatus: 204 },
  unblockReader: {
    async createInput(owner, server) {
      const input = createInput(await server.createReader());
      await owner.api.blockReader(input);
      return input;
    },
    expectedStatus: 204,
  },
};
