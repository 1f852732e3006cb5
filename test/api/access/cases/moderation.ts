import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

const toTarget = (owner: TestReader) => ({ targetType: 'profile', targetId: owner.id }) as const;

export const moderationCases: AccessCases = {
  createReport: {
    createInput: (owner) => ({ ...toTarget(owner), reason: 'Spam' }),
    expectedStatus: 201,
    changesOwnerRows: true,
  },
  listReportedItems: { expectedStatus: 403 },
  getReportedPhoto: { createInput: () => ({ photoId: 'any' }), expectedStatus: 403 },
  decideReportedItem: {
    createInput: (owner) => ({ ...toTarget(owner), action: 'hide' }),
    expectedStatus: 403,
  },
  listDecisions: { expectedStatus: 403 },
  listSuspendedReaders: { expectedStatus: 403 },
  suspendReader: { createInput: ({ id }) => ({ userId: id, reason: 'Spam' }), expectedStatus: 403 },
  liftSuspension: { createInput: ({ id }) => ({ userId: id }), expectedStatus: 403 },
  getOperator: { expectedStatus: 200 },
};
