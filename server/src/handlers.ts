import type { Contract } from '@reading-habit/core/contract';
import { accountHandlers } from './accounts/handlers';
import { authHandlers } from './auth/handlers';
import { blockHandlers } from './blocks/handlers';
import { bookDetailHandlers } from './bookDetail/handlers';
import { bookHandlers } from './books/handlers';
import { catalogueEditingHandlers } from './catalogueEditing/handlers';
import { challengeHandlers } from './challenges/handlers';
import { companionHandlers } from './companions/handlers';
import { coverHandlers } from './covers/handlers';
import { curationHandlers } from './curations/handlers';
import { deletionHandlers } from './deletion/handlers';
import { exportHandlers } from './exports/handlers';
import { followHandlers } from './follows/handlers';
import type { Handlers } from './http/handler';
import { legalHandlers } from './legal/handlers';
import { importHandlers } from './imports/handlers';
import { logHandlers } from './log/handlers';
import { moderationHandlers } from './moderation/handlers';
import { notificationHandlers } from './notifications/handlers';
import { photoHandlers } from './photos/handlers';
import { postHandlers } from './posts/handlers';
import { readerHandlers } from './readers/handlers';
import { readerSuggestionHandlers } from './readerSuggestions/handlers';
import { reminderHandlers } from './reminders/handlers';
import { rerouteHandlers } from './reroute/handlers';
import { reviewHandlers } from './reviews/handlers';
import { rewardHandlers } from './rewards/handlers';
import { roadmapHandlers } from './roadmaps/handlers';
import { systemHandlers } from './system/handlers';
import { thoughtHandlers } from './thoughts/handlers';

/** An endpoint with no handler is a type error here. */
export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...authHandlers,
  ...blockHandlers,
  ...bookHandlers,
  ...bookDetailHandlers,
  ...catalogueEditingHandlers,
  ...challengeHandlers,
  ...companionHandlers,
  ...coverHandlers,
  ...curationHandlers,
  ...deletionHandlers,
  ...exportHandlers,
  ...followHandlers,
  ...legalHandlers,
  ...importHandlers,
  ...logHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...photoHandlers,
  ...postHandlers,
  ...readerHandlers,
  ...readerSuggestionHandlers,
  ...reminderHandlers,
  ...rerouteHandlers,
  ...reviewHandlers,
  ...rewardHandlers,
  ...roadmapHandlers,
  ...systemHandlers,
  ...thoughtHandlers,
};
