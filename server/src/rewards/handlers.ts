import type { rewardEndpoints } from '@reading-habit/core/rewards/contract';
import type { Handlers } from '../http/handler';
import { getRewardSummary, listPointEvents } from './queries';

export const rewardHandlers: Handlers<typeof rewardEndpoints> = {
  getRewardSummary: (context, { viewer }) => getRewardSummary(context.db, viewer.id),

  listPointEvents: (context, { input, viewer }) => listPointEvents(context.db, viewer.id, input),
};
