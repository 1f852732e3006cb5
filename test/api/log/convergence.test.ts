import type { LogStore } from '@reading-habit/app/src/features/log/LogStore';
import type { BookSummary } from '@reading-habit/core/books/contract';
import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import { HOUR_MS } from '@reading-habit/core/dates';
import {
  ENTRY_STATUSES,
  type LogEntry,
  type Note,
  type ReadingSession,
} from '@reading-habit/core/log/rows';
import { getCountedPercent, isFinishedRead } from '@reading-habit/core/log/rules';
import { getVisibleBook } from '@reading-habit/server/books/queries';
import { eraseLog } from '@reading-habit/server/log/eraseLog';
import { getReadingStats } from '@reading-habit/server/log/queries';
import fc from 'fast-check';
import { LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';
import {
  assertDeviceMatchesServer,
  assertFinishedReadsSurvive,
  assertNewestEditsSurvive,
  assertSessionsSurvive,
  createRecordingStorage,
  type EditHistory,
} from './convergenceInvariants';
import { SimulatedDevice } from './simulatedDevice';

const SEED = 20270310;
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);

// Time advances only between steps, so that a seed always produces the same stamps.
const clock = { time: Date.parse('2027-03-10T12:00Z'), now: () => clock.time };
const server = setUpTestServer({ ports: { clock } });

interface Step {
  reader: TestReader;
  device: SimulatedDevice;
  store: LogStore;
  book: BookSummary;
  privateBook?: BookSummary;
  entry?: LogEntry;
  session?: ReadingSession;
  note?: Note;
  value: number;
}

/** An app that predates some fields rewrites an entry, which must keep them. */
async function rewriteFromOlderApp({ reader, value }: Step) {
  const { cursor, entries } = await reader.api.syncLog({ cursor: 0 });
  const entry = entries[value % entries.length];
  if (!entry || !isFinishedRead(entry)) return;
  const { pageCount, startId, rating, tags, ...knownFields } = {
    ...entry,
    updatedAt: entry.updatedAt + 1,
  };
  const response = await reader.api.syncLog({ cursor, entries: [knownFields] });
  expect(response.entries).toEqual([{ ...knownFields, pageCount, startId, rating, tags }]);
}

const ACTIONS = {
  startReading: ({ store, book }) => store.startReading(book),
  addToWantList: ({ store, book, entry }) => entry ?? store.addBook(book, 'want'),
  finishEntry: ({ store, entry }) => entry && store.setStatus(entry.id, 'finished'),
  setStatus: ({ store, entry, value }) =>
    entry && store.setStatus(entry.id, ENTRY_STATUSES[value % ENTRY_STATUSES.length]),
  setProgress: ({ store, entry, value }) => entry && store.setProgress(entry.id, { page: value }),
  setPageCount: ({ store, entry, value }) => entry && store.setPageCount(entry.id, value),
  removeEntry: ({ store, entry }) => entry && store.removeEntry(entry.id),
  addSession: async ({ store, book, entry, value }) =>
    store.addSession(entry?.id ?? (await store.startReading(book)), {
      date: store.getToday(),
      minutes: value,
      pagesRead: 0,
      note: `Note ${value}`,
    }),
  updateSession: ({ store, session, value }) =>
    session && store.updateSession(session.id, { minutes: value }),
  deleteSession: ({ store, session }) => session && store.deleteSession(session.id),
  setRatingAndTags: ({ store, entry, value }) =>
    entry &&
    store.updateEntry(entry.id, () => ({ rating: ((value % 10) + 1) / 2, tags: [`Tag ${value}`] })),
  addNote: ({ store, entry, value }) =>
    entry &&
    store.recordEditor.addNote(entry.bookId, {
      type: 'quote',
      text: `Quote ${value}`,
      page: value,
    }),
  updateNote: ({ store, note, value }) =>
    note &&
    store.recordEditor.updateNote(note, { type: 'note', text: `Note ${value}`, page: null }),
  deleteNote: ({ store, note }) => note && store.recordEditor.deleteNote(note),
  setGoal: ({ store, value }) => store.recordEditor.setGoal(2026 + (value % 2), value % 5 || null),
  addPrivateBook: ({ store, value }) =>
    store.privateBookEditor.saveBook({ ...BOOK_FIELD_DEFAULTS, title: `Book ${value}` }),
  renamePrivateBook: ({ store, privateBook, value }) =>
    privateBook &&
    store.privateBookEditor.saveBook({ ...privateBook, title: `Title ${value}` }, privateBook.id),
  deletePrivateBook: ({ store, privateBook }) =>
    privateBook && store.privateBookEditor.deleteBook(privateBook.id),
  startPrivateBook: ({ store, privateBook }) => privateBook && store.startReading(privateBook),
  deliverRequest: ({ device }) => device.deliverRequest(),
  deliverResponse: ({ device }) => device.deliverResponse(),
  syncUntilIdle: ({ device }) => device.syncUntilIdle(),
  dropRequest: ({ device }) => device.dropRequest(),
  dropResponse: ({ device }) => device.dropResponse(),
  replayRequest: ({ device, value }) => device.replayRequest(value),
  restartApp: ({ device }) => device.restartApp(),
  skewClock: ({ device, value }) => (device.clockSkewMs = ((value % 13) - 6) * HOUR_MS),
  rewriteFromOlderApp,
} satisfies Record<string, (step: Step) => unknown>;

type ActionName = keyof typeof ACTIONS;

const scheduleArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    deviceIndex: fc.nat(2),
    value: fc.integer({ min: 1, max: 300 }),
  }),
  { maxLength: 120, size: 'max' },
);

const createSteps = (deviceIndex: number, ...actions: ActionName[]) =>
  actions.map((action) => ({ action, deviceIndex, value: 1 }));

/** In each, a tab's unsent finished read is hidden by a later start with the same id. */
const EXAMPLE_SCHEDULES = [
  [
    ...createSteps(1, 'startReading', 'finishEntry'),
    ...createSteps(2, 'startReading'),
    ...createSteps(1, 'restartApp'),
  ],
  [
    ...createSteps(1, 'startReading', 'finishEntry'),
    ...createSteps(0, 'startReading', 'syncUntilIdle'),
    ...createSteps(2, 'syncUntilIdle'),
    ...createSteps(1, 'restartApp', 'setProgress'),
  ],
];

test(
  'devices converge, and no row or finished read is lost or doubled',
  async () => {
    const book = await getVisibleBook(server.context.db, LOG_BOOK_ID, null);
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const reader = await server.createReader();
      const history: EditHistory = {
        privateBooks: [],
        entries: [],
        sessions: [],
        notes: [],
        goals: [],
      };
      // A phone, and two tabs of one browser.
      const browserStorage = createRecordingStorage(history);
      const storages = [createRecordingStorage(history), browserStorage, browserStorage];
      const devices = storages.map((storage) => new SimulatedDevice(reader, storage, clock));
      for (const device of devices) await device.restartApp();

      try {
        for (const { action, deviceIndex, value } of schedule) {
          clock.time += 1000;
          const device = devices[deviceIndex];
          const { store } = device;
          const entry = store.entries[value % store.entries.length];
          const session = store.sessions[value % store.sessions.length];
          const privateBook = store.privateBooks[value % store.privateBooks.length];
          const notes = store.entries.flatMap(({ bookId }) => store.listNotes(bookId));
          await ACTIONS[action]({
            reader,
            device,
            store,
            book,
            privateBook,
            entry,
            session,
            note: notes[value % notes.length],
            value,
          });
        }
        for (const device of [...devices, ...devices]) await device.syncUntilIdle();
        const stored = await reader.api.syncLog({ cursor: 0 });

        for (const kind of ['privateBooks', 'notes', 'goals'] as const) {
          assertNewestEditsSurvive(history[kind], stored[kind]);
        }
        assertSessionsSurvive(history, stored);
        assertFinishedReadsSurvive(history, stored);
        for (const device of devices) {
          assertDeviceMatchesServer(device, stored);
          await device.restartApp();
          assertDeviceMatchesServer(device, stored);
        }
        const { averageProgress } = await getReadingStats(server.context.db, book.id);
        const bookEntries = stored.entries.filter(({ bookId }) => bookId === book.id);
        expect(averageProgress).toBe(getCountedPercent(bookEntries));
      } finally {
        for (const device of devices) device.store.dispose();
        await server.context.transaction((tx) => eraseLog(tx, reader.id));
      }
    });
    const examples = EXAMPLE_SCHEDULES.map((schedule): [typeof schedule] => [schedule]);
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, examples });
  },
  SCHEDULE_COUNT * 3000,
);
