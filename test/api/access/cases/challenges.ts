import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

async function startRun(owner: TestReader) {
  const { id } = await owner.api.startChallengeRun({ length: 30 });
  return { runId: id };
}

export const challengeCases: AccessCases = {
  startChallengeRun: { createInput: () => ({ length: 30 }), expectedStatus: 201 },
  listChallengeRuns: { expectedStatus: 200 },
  abandonChallengeRun: { createInput: startRun, expectedStatus: 404 },
  getRewardSummary: { expectedStatus: 200 },
  listPointEvents: { expectedStatus: 200 },
};
