import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { BlockTables } from '../blocks/tables';
import type { BookTables } from '../books/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { ChallengeTables } from '../challenges/tables';
import type { CompanionTables } from '../companions/tables';
import type { CoverTables } from '../covers/tables';
import type { CurationTables } from '../curations/tables';
import type { FollowTables } from '../follows/tables';
import type { ImportTables } from '../imports/tables';
import type { JobTables } from '../jobs/tables';
import type { LogTables } from '../log/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NotificationTables } from '../notifications/tables';
import type { PhotoTables } from '../photos/tables';
import type { PostTables } from '../posts/tables';
import type { ReaderTables } from '../readers/tables';
import type { ReminderTables } from '../reminders/tables';
import type { ReviewTables } from '../reviews/tables';
import type { RewardTables } from '../rewards/tables';
import type { RoadmapTables } from '../roadmaps/tables';
import type { SystemTables } from '../system/tables';
import type { ThoughtTables } from '../thoughts/tables';

/**
 * Every table. Columns use only types that both engines bind alike: booleans are 0 or 1,
 * timestamps are epoch milliseconds in a bigint, local dates are text, and arrays are JSON text.
 */
export type Schema = AccountTables &
  AuthTables &
  BlockTables &
  BookTables &
  CatalogueTables &
  ChallengeTables &
  CompanionTables &
  CoverTables &
  CurationTables &
  FollowTables &
  ImportTables &
  JobTables &
  ModerationTables &
  NotificationTables &
  PhotoTables &
  PostTables &
  LogTables &
  ReaderTables &
  ReminderTables &
  ReviewTables &
  RewardTables &
  RoadmapTables &
  SystemTables &
  ThoughtTables;
