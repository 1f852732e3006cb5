import type { AccessCases } from '../accessCase';
import { accountCases } from './accounts';
import { bookCases } from './books';
import { catalogueEditingCases } from './catalogueEditing';
import { challengeCases } from './challenges';
import { companionCases } from './companions';
import { curationCases } from './curations';
import { importCases } from './imports';
import { logCases } from './log';
import { moderationCases } from './moderation';
import { notificationCases } from './notifications';
import { postCases } from './posts';
import { readerCases } from './readers';
import { reminderCases } from './reminders';
import { roadmapCases } from './roadmaps';
import { thoughtCases } from './thoughts';

export const accessCases: AccessCases = {
  getHealth: { expectedStatus: 200 },
  getOpenApiDocument: { expectedStatus: 200 },
  ...accountCases,
  ...bookCases,
  ...catalogueEditingCases,
  ...challengeCases,
  ...companionCases,
  ...curationCases,
  ...importCases,
  ...logCases,
  ...moderationCases,
  ...notificationCases,
  ...postCases,
  ...readerCases,
  ...reminderCases,
  ...roadmapCases,
  ...thoughtCases,
};
