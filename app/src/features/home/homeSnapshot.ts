import { addDays, countDaysBetween, type LocalDate } from '@reading-habit/core/dates';
import { PACE_WINDOW_DAYS } from '@reading-habit/core/pace/rules';
import { autorun } from 'mobx';
import type { ReaderServices } from '../../services/readerServices';
import type { ChallengeStore } from '../challenges/ChallengeStore';
import type { SnapshotRows } from '../log/sync/snapshot';
import { getFeaturedEntry } from './featuredEntry';

/** The number of books that Home lists under the featured one until the reader asks for more. */
export const INITIAL_ENTRY_COUNT = 2;
/** Long enough for a change to be painted first, and shorter than leaving the app takes. */
const WRITE_DELAY_MS = 200;

type HomeStores = Pick<ReaderServices, 'challengeStore' | 'logStore' | 'timerStore'>;

/** Returns the earliest date that the pace, the streak or the active run depends on. */
function getMinSessionDate({ today, streak, activeRun }: ChallengeStore): LocalDate {
  const runDayCount = activeRun ? countDaysBetween(activeRun.startDate, today) : 0;
  return addDays(today, -Math.max(PACE_WINDOW_DAYS, streak, runDayCount));
}

/** Returns rows from which Home derives exactly what it derives from the whole log. */
function selectHomeRows(stores: HomeStores): SnapshotRows {
  const { challengeStore, logStore } = stores;
  const shownEntries = [
    getFeaturedEntry(stores),
    ...logStore.readingEntries,
    ...logStore.wantEntries.slice(0, INITIAL_ENTRY_COUNT),
    // Home words an empty log differently.
    logStore.entries[0],
  ].filter((entry) => entry !== undefined);

  const minDate = getMinSessionDate(challengeStore);
  const recentSessions = logStore.recordedSessions.filter(({ date }) => date >= minDate);
  const recentEntries = recentSessions.flatMap(({ entryId }) => logStore.getEntry(entryId) ?? []);
  // They decide which book is the current one.
  const readingSessions = logStore.readingEntries.flatMap(({ id }) => logStore.listSessions(id));
  return {
    entries: [...new Set([...shownEntries, ...recentEntries])],
    sessions: [...new Set([...recentSessions, ...readingSessions])],
    books: logStore.attachBooks(shownEntries).map(({ book }) => book),
  };
}

/** Keeps the log's snapshot current, for the next launch. Returns the disposer. */
export function maintainHomeSnapshot(stores: HomeStores): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const stopAutorun = autorun(() => void stores.logStore.saveSnapshot(selectHomeRows(stores)), {
    // Unlike the timer of the `delay` option, this one can be cancelled.
    scheduler: (run) => (timeout = setTimeout(run, WRITE_DELAY_MS)),
  });
  return () => {
    clearTimeout(timeout);
    stopAutorun();
  };
}
