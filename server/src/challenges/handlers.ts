import type { challengeEndpoints } from '@reading-habit/core/challenges/contract';
import type { Handlers } from '../http/handler';
import { listRuns } from './queries';
import { abandonRun, startRun } from './writes';

export const challengeHandlers: Handlers<typeof challengeEndpoints> = {
  startChallengeRun: (context, { input, viewer }) =>
    context.transaction((tx) => startRun(tx, viewer.id, input.length)),

  listChallengeRuns: (context, { input, viewer }) => listRuns(context.db, viewer.id, input),

  abandonChallengeRun: (context, { input, viewer }) =>
    context.transaction((tx) => abandonRun(tx, viewer.id, input.runId)),
};
