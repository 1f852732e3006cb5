import { randomUUID } from 'node:crypto';
import type { ApiClient, ApiInput } from '@reading-habit/core/client';
import type { EntryChange, NoteChange, SessionChange } from '@reading-habit/core/log/rows';
import { calculatePercent, createEntryId } from '@reading-habit/core/log/rules';
import type { DemoAccounts } from './accounts';
import type { DemoLog } from './content/logTypes';
import { RECENT_LOGS } from './content/recentLogs';
import { YEAR_LOG } from './content/yearLog';
import { planSessions, type PlannedSession, type ReadWithPageCount } from './readingPlan';
import type { Timeline } from './Timeline';

const MINUTES_PER_PAGE = 1.6;
const MIN_SESSION_MINUTES = 12;

type PushRows = (rows: Omit<ApiInput<'syncLog'>, 'cursor'>) => Promise<void>;

function createRowPusher(api: ApiClient): PushRows {
  let cursor = 0;
  return async (rows) => {
    const response = await api.syncLog({ cursor, ...rows });
    if (response.rejected.length > 0) {
      throw new Error(`syncLog rejected rows: ${JSON.stringify(response.rejected)}`);
    }
    cursor = response.cursor;
  };
}

async function loadPageCounts(api: ApiClient, log: DemoLog): Promise<ReadWithPageCount[]> {
  return Promise.all(
    log.reads.map(async (read) => {
      const { pageCount } = await api.getBook({ bookId: read.bookId });
      if (!pageCount) throw new Error(`Book "${read.bookId}" has no pageCount`);
      return { ...read, pageCount };
    }),
  );
}

function isFinalSession({ read, toPage }: PlannedSession): boolean {
  return toPage === read.pageCount;
}

function createWantEntry(bookId: string, updatedAt: number): EntryChange {
  const id = createEntryId(bookId, 1);
  return { id, bookId, status: 'want', currentPage: 0, percent: 0, updatedAt };
}

function createEntry(timeline: Timeline, session: PlannedSession, time: number): EntryChange {
  const { bookId, pageCount, rating, tags, format = 'paper' } = session.read;
  const entry: EntryChange = {
    ...createWantEntry(bookId, time),
    status: 'reading',
    currentPage: session.toPage,
    percent: calculatePercent(session.toPage, pageCount),
    startedAt: timeline.getDate(session.startedDaysAgo),
    tags,
    format,
  };
  if (!isFinalSession(session)) return entry;
  return { ...entry, status: 'finished', finishedAt: timeline.getDate(session.daysAgo), rating };
}

function createSession(timeline: Timeline, session: PlannedSession, time: number): SessionChange {
  const pagesRead = session.toPage - session.fromPage;
  return {
    id: randomUUID(),
    entryId: createEntryId(session.read.bookId, 1),
    date: timeline.getDate(session.daysAgo),
    minutes: Math.max(MIN_SESSION_MINUTES, Math.round(pagesRead * MINUTES_PER_PAGE)),
    pagesRead,
    createdAt: time,
    updatedAt: time,
  };
}

function createNotes({ read, fromPage, toPage }: PlannedSession, time: number): NoteChange[] {
  const { bookId, notes = [] } = read;
  return notes
    .filter(({ page }) => page > fromPage && page <= toPage)
    .map((note) => ({ ...note, id: randomUUID(), bookId, createdAt: time, updatedAt: time }));
}

async function scheduleLog(timeline: Timeline, api: ApiClient, log: DemoLog): Promise<void> {
  const { dayCount, challenges = [], wantToRead = [], yearlyGoal, reminder } = log;
  const pushRows = createRowPusher(api);

  if (reminder) timeline.addDaysAgo(dayCount, () => api.createReminder(reminder));
  if (yearlyGoal) {
    const years = new Set([dayCount, 0].map((daysAgo) => timeline.getDate(daysAgo).slice(0, 4)));
    timeline.addDaysAgo(1, (updatedAt) =>
      pushRows({ goals: [...years].map((id) => ({ id, bookCount: yearlyGoal, updatedAt })) }),
    );
  }
  timeline.addDaysAgo(dayCount, (time) =>
    pushRows({ entries: wantToRead.map((bookId) => createWantEntry(bookId, time)) }),
  );
  for (const { daysAgo, length } of challenges) {
    timeline.addDaysAgo(daysAgo, () => api.startChallengeRun({ length }));
  }
  for (const session of planSessions(log, await loadPageCounts(api, log))) {
    timeline.addDaysAgo(session.daysAgo, async (time) => {
      await pushRows({
        entries: [createEntry(timeline, session, time)],
        sessions: [createSession(timeline, session, time)],
        notes: createNotes(session, time),
      });
      const { bookId, review, rating } = session.read;
      if (review && isFinalSession(session)) {
        await api.saveReview({ bookId, text: review, rating: rating && Math.round(rating) });
      }
    });
  }
}

export async function scheduleLogs(timeline: Timeline, accounts: DemoAccounts): Promise<void> {
  for (const log of [YEAR_LOG, ...RECENT_LOGS]) {
    await scheduleLog(timeline, accounts.getApi(log.handle), log);
  }
}
