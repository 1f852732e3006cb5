// Writes the fixtures of a stored format from today's code: npm run fixtures -- FORMAT_NUMBER
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { AppServices } from '@reading-habit/app/src/services/appServices';
import type { RecordStorage } from '@reading-habit/app/src/services/device';
import { callEndpoint } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import { createCsv, importFile } from '../../support/imports';
import { createAuthoredContent, reportTarget } from '../../support/moderation';
import { TestDevice } from '../../support/testDevice';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createTestStorage } from '../../support/testStorage';
import { FAULT_SETTINGS } from '../support/settings';
import { countAllRows } from '../support/tables';
import {
  DATABASE_ARCHIVE_NAME,
  FIXTURES_DIRECTORY,
  readAppState,
  RECORD_FILE_NAME,
  type FormatRecord,
} from './fixture';

class RecordingDevice extends TestDevice {
  readonly writes: FormatRecord['deviceWrites'] = [];

  openStorage(namespace: string): RecordStorage {
    const storage = super.openStorage(namespace);
    return {
      ...storage,
      writeRecords: (changes) => {
        this.writes.push({ namespace, changes });
        return storage.writeRecords(changes);
      },
    };
  }
}

/** Returns the main reader, and the inputs of the requests that read the data back. */
async function createServerData(server: TestServer) {
  const { author, host, bookId, hostPost, post, targets } = await createAuthoredContent(server);
  const { api } = author;
  const editor = await server.createReader({ role: 'editor' });
  const bookIds = ['dune', 'neverwhere', 'the-hobbit'];
  await editor.api.createCuration({ title: 'Other worlds', bookIds, status: 'published' });
  await host.api.setPostLike({ postId: post.id, isLiked: true });
  await api.blockReader({ userId: (await server.createReader()).id });
  await reportTarget(server, targets.post);
  await importFile(
    server,
    author,
    createCsv([{ Title: 'Salt', Author: 'Ines Brandt', Status: 'read' }]),
  );
  await api.createReminder({ time: '21:00', weekdays: [1, 3] });
  await api.createThought({ bookId, percent: 10, text: 'What a chapter' });
  const roadmap = await api.createRoadmap({ title: 'Deserts', steps: [{ bookId: 'dune' }] });
  const inputs: Partial<Record<EndpointName, object>> = {
    getAccount: {},
    syncLog: { cursor: 0 },
    searchBooks: { q: 'hobbit' },
    listReviews: { bookId },
    listThoughts: { bookId },
    listPosts: {},
    listComments: { postId: hostPost.id },
    listCurations: {},
    getRoadmap: { roadmapId: roadmap.id },
    getFollowedIds: {},
    listBlockedReaders: {},
    listChallengeRuns: {},
    listPointEvents: {},
    listReminders: {},
    listNotifications: {},
    listImports: {},
  };
  return { reader: author, inputs };
}

/** Leaves the device with a synced row of each kind, unsent edits and a paused timer. */
async function createDeviceData(server: TestServer, services: AppServices) {
  const { challengeStore, logStore, logPreferenceStore, timerStore } = services.sessionStore.reader;
  const session = { date: logStore.getToday(), minutes: 20, pagesRead: 12, note: 'On the train' };
  await challengeStore.joinChallenge(30);
  const entryId = await logStore.startReading(await server.guest.getBook({ bookId: 'neverwhere' }));
  await logStore.addSession(entryId, session, { page: 12 });
  await logStore.recordEditor.addNote('neverwhere', { type: 'quote', text: '小説 📚', page: 3 });
  await logStore.recordEditor.setGoal(2026, 12);
  await logStore.syncNow();

  services.connectivity.setOnline(false);
  await logStore.addSession(entryId, { ...session, note: 'In the tunnel' }, { page: 120 });
  await timerStore.startTimer(entryId, session.date);
  await timerStore.setRunning(false);
  await logPreferenceStore.savePreferences({ layout: 'covers' });
  await services.themeStore.savePreference('dark');
}

async function createRecord(server: TestServer): Promise<FormatRecord> {
  const { reader, inputs } = await createServerData(server);
  const device = new RecordingDevice(server.url, server.clock);
  await device.storeSession(reader.token);
  const services = await device.startApp();
  await createDeviceData(server, services);
  const appState = readAppState(services);
  device.stopApp();

  const responses: FormatRecord['responses'] = [];
  for (const [name, input] of Object.entries(inputs) as [EndpointName, object][]) {
    const output = await callEndpoint(reader.api, name, input);
    responses.push({ name, input, output: { ...output, serverTime: undefined } });
  }
  const rowCounts = await countAllRows(server.context.db);
  const time = server.clock.now();
  return { time, token: reader.token, deviceWrites: device.writes, appState, responses, rowCounts };
}

async function generateFixtures(formatNumber = '') {
  if (!/^\d+$/.test(formatNumber))
    throw new Error(`Expected a format number, received "${formatNumber}"`);
  const directory = path.join(FIXTURES_DIRECTORY, formatNumber);
  if (existsSync(directory)) throw new Error(`Format ${formatNumber} already exists: ${directory}`);

  const storage = await createTestStorage('sqlite');
  const { DATA_DIR } = storage.settings;
  // The database stores the catalogue's path, which would otherwise be that of this checkout.
  const CATALOGUE_FILE = path.join(DATA_DIR, 'catalogue.jsonl');
  await cp(FAULT_SETTINGS.CATALOGUE_FILE, CATALOGUE_FILE);
  const server = await startTestServer({ settings: { DATA_DIR, CATALOGUE_FILE } });
  server.clock.setTime('2026-06-01T12:00:00Z');
  const record = await createRecord(server).finally(server.close);

  const database = await readFile(path.join(DATA_DIR, SQLITE_FILE_NAME));
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, DATABASE_ARCHIVE_NAME), gzipSync(database));
  await writeFile(path.join(directory, RECORD_FILE_NAME), JSON.stringify(record));
  await cp(getPhotoDirectory(DATA_DIR), getPhotoDirectory(directory), { recursive: true });
  await storage.remove();
  console.log(`Wrote ${directory}`);
}

void generateFixtures(process.argv[2]);
