import { accountEndpoints } from './accounts/contract';
import { authEndpoints } from './auth/contract';
import { blockEndpoints } from './blocks/contract';
import { bookDetailEndpoints } from './bookDetail/contract';
import { bookEndpoints } from './books/contract';
import { catalogueEditingEndpoints } from './catalogueEditing/contract';
import { challengeEndpoints } from './challenges/contract';
import { companionEndpoints } from './companions/contract';
import { coverEndpoints } from './covers/contract';
import { curationEndpoints } from './curations/contract';
import { deletionEndpoints } from './deletion/contract';
import { exportEndpoints } from './exports/contract';
import { followEndpoints } from './follows/contract';
import { legalEndpoints } from './legal/contract';
import { importEndpoints } from './imports/contract';
import { logEndpoints } from './log/contract';
import { moderationEndpoints } from './moderation/contract';
import { notificationEndpoints } from './notifications/contract';
import { photoEndpoints } from './photos/contract';
import { postEndpoints } from './posts/contract';
import { readerEndpoints } from './readers/contract';
import { readerSuggestionEndpoints } from './readerSuggestions/contract';
import { reminderEndpoints } from './reminders/contract';
import { rerouteEndpoints } from './reroute/contract';
import { reviewEndpoints } from './reviews/contract';
import { rewardEndpoints } from './rewards/contract';
import { roadmapEndpoints } from './roadmaps/contract';
import { systemEndpoints } from './system/contract';
import { thoughtEndpoints } from './thoughts/contract';

/** The whole HTTP API, by endpoint name. */
export const contract = {
  ...accountEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...bookEndpoints,
  ...bookDetailEndpoints,
  ...catalogueEditingEndpoints,
  ...challengeEndpoints,
  ...companionEndpoints,
  ...coverEndpoints,
  ...curationEndpoints,
  ...deletionEndpoints,
  ...exportEndpoints,
  ...followEndpoints,
  ...legalEndpoints,
  ...importEndpoints,
  ...logEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...photoEndpoints,
  ...postEndpoints,
  ...readerEndpoints,
  ...readerSuggestionEndpoints,
  ...reminderEndpoints,
  ...rerouteEndpoints,
  ...reviewEndpoints,
  ...rewardEndpoints,
  ...roadmapEndpoints,
  ...systemEndpoints,
  ...thoughtEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;
