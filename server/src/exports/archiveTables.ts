import { BOOK_SUMMARY_COLUMNS } from '../books/queries';
import type { Schema } from '../db/schema';
import { ENTRY_COLUMNS, SESSION_COLUMNS } from '../log/queries';
import { GOAL_COLUMNS, NOTE_COLUMNS } from '../records/queries';
import { selectOwnRows, type ExportedTable } from './tableJson';

/** Every table is either here or in `EXCLUDED_TABLES`, which a test checks against the schema. */
export const EXPORTED_TABLES: Partial<Record<keyof Schema, ExportedTable>> = {
  users: {
    select: (db, userId) =>
      db
        .selectFrom('users')
        .select(['id', 'email', 'nickname', 'bio', 'avatarPhotoId', 'role', 'timeZone'])
        .select(['points', 'createdAt', 'suspendedAt'])
        .where('id', '=', userId),
  },
  books: {
    select: (db, userId) =>
      db.selectFrom('books').select(BOOK_SUMMARY_COLUMNS).where('ownerId', '=', userId),
    jsonColumns: ['authors', 'subjects'],
  },
  privateBooks: {
    select: selectOwnRows('privateBooks', ['bookId', 'updatedAt', 'deleted']),
    keyColumns: ['bookId'],
  },
  logEntries: { select: selectOwnRows('logEntries', ENTRY_COLUMNS), jsonColumns: ['tags'] },
  readingSessions: { select: selectOwnRows('readingSessions', SESSION_COLUMNS) },
  logNotes: { select: selectOwnRows('logNotes', NOTE_COLUMNS) },
  readingGoals: { select: selectOwnRows('readingGoals', GOAL_COLUMNS) },
  imports: {
    select: selectOwnRows('imports', ['id', 'fileName', 'status', 'rows', 'problems', 'createdAt']),
    jsonColumns: ['problems'],
  },
  reviews: {
    select: (db, userId) =>
      db
        .selectFrom('reviews')
        .leftJoin('books', 'books.id', 'reviews.bookId')
        .select(['reviews.id', 'bookId', 'title', 'text', 'rating', 'isSpoiler', 'hidden'])
        .select('reviews.createdAt')
        .where('userId', '=', userId)
        .where('deletedAt', 'is', null),
  },
  roadmaps: {
    select: selectOwnRows('roadmaps', [
      'id',
      'title',
      'sourceBookId',
      'publishedAt',
      'hidden',
      'createdAt',
      'updatedAt',
    ]),
  },
  companions: {
    select: selectOwnRows('companions', ['roadmapId', 'createdAt']),
    keyColumns: ['roadmapId'],
  },
  roadmapSteps: {
    select: (db, userId) =>
      db
        .selectFrom('roadmaps')
        .innerJoin('roadmapSteps', 'roadmapSteps.roadmapId', 'roadmaps.id')
        .leftJoin('books', 'books.id', 'roadmapSteps.bookId')
        .select(['roadmapId', 'position', 'bookId', 'books.title', 'reason', 'isRelated'])
        .where('roadmaps.userId', '=', userId),
    keyColumns: ['roadmapId', 'position'],
  },
  challengeRuns: {
    select: selectOwnRows('challengeRuns', [
      'id',
      'length',
      'status',
      'startDate',
      'endDate',
      'loggedDates',
      'createdAt',
      'completedAt',
    ]),
    jsonColumns: ['loggedDates'],
  },
  pointEvents: {
    select: selectOwnRows('pointEvents', ['id', 'reason', 'source', 'amount', 'createdAt']),
  },
  userBadges: {
    select: selectOwnRows('userBadges', ['badgeCode', 'earnedAt']),
    keyColumns: ['badgeCode'],
  },
  reminders: {
    select: selectOwnRows('reminders', ['id', 'time', 'weekdays', 'enabled']),
    jsonColumns: ['weekdays'],
  },
  photos: {
    select: (db, userId) =>
      db
        .selectFrom('photos')
        .select(['id', 'targetType', 'targetId', 'position', 'width', 'height'])
        .where('ownerId', '=', userId),
  },
  posts: {
    // Omits the stored counts, which include readers across a block.
    select: selectOwnRows('posts', [
      'id',
      'type',
      'text',
      'bookId',
      'privateBook',
      'roadmapId',
      'percent',
      'isSpoiler',
      'hidden',
      'createdAt',
    ]),
    jsonColumns: ['privateBook'],
  },
  comments: { select: selectOwnRows('comments', ['id', 'postId', 'text', 'hidden', 'createdAt']) },
  postLikes: {
    select: selectOwnRows('postLikes', ['postId', 'createdAt']),
    keyColumns: ['postId'],
  },
  thoughtReveals: {
    select: selectOwnRows('thoughtReveals', ['postId', 'createdAt']),
    keyColumns: ['postId'],
  },
  follows: {
    select: selectOwnRows('follows', ['followeeId', 'isMutual', 'createdAt']),
    keyColumns: ['followeeId'],
  },
  blocks: {
    select: selectOwnRows('blocks', ['blockedUserId', 'createdAt']),
    keyColumns: ['blockedUserId'],
  },
  // Omits the snapshot, which is another reader's text.
  reports: { select: selectOwnRows('reports', ['id', 'reason', 'createdAt']) },
  notifications: {
    // Omits the actor, whom the app hides after a block.
    select: selectOwnRows('notifications', ['id', 'type', 'isRead', 'createdAt']),
  },
  decisions: {
    // Omits the moderator and their note, which can name a reporter.
    select: selectOwnRows('decisions', ['id', 'action', 'createdAt']),
  },
  curations: {
    select: (db, userId) =>
      db
        .selectFrom('curations')
        .select(['id', 'title', 'note', 'coverPhotoId', 'publishedAt', 'createdAt'])
        .where('editorId', '=', userId),
  },
  curationBooks: {
    select: (db, userId) =>
      db
        .selectFrom('curations')
        .innerJoin('curationBooks', 'curationBooks.curationId', 'curations.id')
        .select(['curationId', 'position', 'bookId'])
        .where('editorId', '=', userId),
    keyColumns: ['curationId', 'position'],
  },
};

/** The reason why each other table is not in the archive. */
export const EXCLUDED_TABLES: Partial<Record<keyof Schema, string>> = {
  authSessions: 'Holds credentials',
  signInCodes: 'Holds credentials',
  signInCounters: 'Holds only hashes and counts, which belong to no account',
  deviceTokens: 'Holds credentials',
  pushTickets: 'Holds credentials',
  reportedItems: "Is derived from other readers' reports",
  reportedPhotos: "Is derived from other readers' reports",
  coverRequests: 'Is part of the catalogue',
  coverService: 'Is part of the catalogue',
  bookOtherTitles: 'Is part of the catalogue',
  bookIsbns: 'Is part of the catalogue',
  catalogueFiles: 'Is part of the catalogue',
  catalogueState: 'Is part of the catalogue',
  deferredRecords: 'Is part of the catalogue',
  mergedRecords: 'Is part of the catalogue',
  bookReadingStats: 'Holds totals over all readers',
  reviewTotals: 'Holds totals over all readers',
  thoughtCounts: 'Holds totals over all readers',
  importBatches: 'Holds rows only on their way into the log',
  importMatches: 'Is bookkeeping about books that are exported',
  importWrites: 'Is bookkeeping about log rows that are exported',
  nicknameTerms: 'Is an index over the nickname, which is exported',
  diskProbe: 'Belongs to no account',
  jobSchedule: 'Belongs to no account',
};
