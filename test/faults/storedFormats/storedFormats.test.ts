import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { callEndpoint } from '@reading-habit/core/client';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import { sql } from 'kysely';
import { createCheckedClient } from '../../support/checkedClient';
import { TestDevice } from '../../support/testDevice';
import type { TestServer } from '../../support/testServer';
import { createStorage, startServer } from '../support/servers';
import { addCleanup } from '../support/suite';
import { countAllRows } from '../support/tables';
import {
  DATABASE_ARCHIVE_NAME,
  FIXTURES_DIRECTORY,
  readAppState,
  RECORD_FILE_NAME,
  type FormatRecord,
} from './fixture';

const EMPTY_CATALOGUE_FILE = path.join(__dirname, '../../support/empty.jsonl');

async function readSchema({ context }: TestServer) {
  const { rows } = await sql`select sql from sqlite_schema order by name`.execute(context.db);
  return rows;
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('stored format %s', (formatNumber) => {
  const directory = path.join(FIXTURES_DIRECTORY, formatNumber);
  const readFixture = (fileName: string) => readFileSync(path.join(directory, fileName));
  const record: FormatRecord = JSON.parse(readFixture(RECORD_FILE_NAME).toString());
  let server: TestServer;
  let api: TestServer['guest'];

  beforeEach(async () => {
    const { DATA_DIR } = await createStorage('sqlite');
    writeFileSync(
      path.join(DATA_DIR, SQLITE_FILE_NAME),
      gunzipSync(readFixture(DATABASE_ARCHIVE_NAME)),
    );
    cpSync(getPhotoDirectory(directory), getPhotoDirectory(DATA_DIR), { recursive: true });
    server = await startServer({ DATA_DIR, CATALOGUE_FILE: EMPTY_CATALOGUE_FILE });
    server.clock.setTime(record.time);
    api = createCheckedClient({ baseUrl: server.url, getToken: () => record.token });
  });

  async function startStoredAppOffline() {
    const device = new TestDevice(server.url, server.clock);
    addCleanup(() => device.stopApp());
    await device.tokenStorage.writeToken(record.token);
    for (const { namespace, changes } of record.deviceWrites) {
      await device.openStorage(namespace).writeRecords(changes);
    }
    device.connectivity.setOnline(false);
    return device.startApp();
  }

  test('the database migrates to the schema of a new one', async () => {
    expect(await readSchema(server)).toEqual(await readSchema(await startServer()));
  });

  test('the database keeps every row', async () => {
    expect(await countAllRows(server.context.db)).toMatchObject({
      ...record.rowCounts,
      catalogueFiles: record.rowCounts.catalogueFiles + 1,
    });
  });

  test('the API answers as it did, to a token that was issued then', async () => {
    for (const { name, input, output } of record.responses) {
      expect({ [name]: await callEndpoint(api, name, input) }).toMatchObject({ [name]: output });
    }
  });

  test('each photo is served unchanged', async () => {
    const photos = await server.context.db.selectFrom('photos').select('id').execute();

    expect.hasAssertions();
    for (const { id } of photos) {
      const content = Buffer.from(await api.getPhoto({ photoId: id }));
      expect(content).toEqual(readFixture(`photos/${id}-full.jpg`));
    }
  });

  test('the app opens offline with the state that it had', async () => {
    expect(readAppState(await startStoredAppOffline())).toMatchObject(record.appState);
  });

  test('the app sends the edits that were queued', async () => {
    const { connectivity, sessionStore } = await startStoredAppOffline();

    connectivity.setOnline(true);
    await sessionStore.reader.logStore.syncNow();

    const { sessions } = await api.syncLog({ cursor: 0 });
    expect(record.appState.pendingCount).toBeGreaterThan(0);
    expect(sessionStore.reader.logStore).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
    expect(sessions.map(({ id }) => id).sort()).toEqual(
      Object.keys(record.appState.sessions).sort(),
    );
  });
});
