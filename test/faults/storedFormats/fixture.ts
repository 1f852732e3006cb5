import path from 'node:path';
import type { AppServices } from '@reading-habit/app/src/services/appServices';
import type { StorageChange } from '@reading-habit/app/src/services/device';
import type { EndpointName } from '@reading-habit/core/contract';

export const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');
export const DATABASE_ARCHIVE_NAME = 'database.sqlite.gz';
export const RECORD_FILE_NAME = 'record.json';

/** A device's storage, and what the release that wrote a format showed for its data. */
export interface FormatRecord {
  time: number;
  token: string;
  deviceWrites: { namespace: string; changes: StorageChange[] }[];
  appState: ReturnType<typeof readAppState>;
  responses: { name: EndpointName; input: object; output: object }[];
  rowCounts: Record<string, number>;
}

export function readAppState({ sessionStore, themeStore }: AppServices) {
  const { accountStore, challengeStore, logStore, logPreferenceStore, timerStore } =
    sessionStore.reader;
  const indexById = (rows: { id: string }[]) =>
    Object.fromEntries(rows.map((row) => [row.id, row]));
  return {
    nickname: accountStore.account.nickname,
    entries: indexById(logStore.entries),
    sessions: indexById(logStore.sessions),
    notes: indexById(logStore.notes),
    books: indexById(logStore.entries.map(({ bookId }) => logStore.getBook(bookId))),
    goal: logStore.getGoal(2026),
    pendingCount: logStore.pendingCount,
    challengeRunId: challengeStore.activeRun?.id,
    timer: timerStore.timer,
    logPreferences: logPreferenceStore.preferences,
    theme: themeStore.preference,
  };
}
