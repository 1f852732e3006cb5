import { accountEndpoints } from './accounts/contract';
import { authEndpoints } from './auth/contract';
import { bookDetailEndpoints } from './bookDetail/contract';
import { bookEndpoints } from './books/contract';
import { catalogueEditingEndpoints } from './catalogueEditing/contract';
import { challengeEndpoints } from './challenges/contract';
import { coverEndpoints } from './covers/contract';
import { curationEndpoints } from './curations/contract';
import { logEndpoints } from './log/contract';
import { photoEndpoints } from './photos/contract';
import { postEndpoints } from './posts/contract';
import { reminderEndpoints } from './reminders/contract';
import { reviewEndpoints } from './reviews/contract';
import { rewardEndpoints } from './rewards/contract';
import { roadmapEndpoints } from './roadmaps/contract';
import { systemEndpoints } from './system/contract';

/** The whole HTTP API, by endpoint name. */
export const contract = {
  ...accountEndpoints,
  ...authEndpoints,
  ...bookEndpoints,
  ...bookDetailEndpoints,
  ...catalogueEditingEndpoints,
  ...challengeEndpoints,
  ...coverEndpoints,
  ...curationEndpoints,
  ...logEndpoints,
  ...photoEndpoints,
  ...postEndpoints,
  ...reminderEndpoints,
  ...reviewEndpoints,
  ...rewardEndpoints,
  ...roadmapEndpoints,
  ...systemEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;
