import { callEndpoint } from '@reading-habit/core/client';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import { listPathParameters, type Endpoint } from '@reading-habit/core/endpoint';
import { clientMessageSchema } from '@reading-habit/core/live/contract';
import { CHANGE_SCHEMAS, ROW_KINDS } from '@reading-habit/core/log/rows';
import fc from 'fast-check';
import { createCheckedClient } from '../../support/checkedClient';
import { importFile, pullLog } from '../../support/imports';
import {
  createEntryChange,
  createNoteChange,
  createPrivateBookChange,
  createSessionChange,
} from '../../support/logRows';
import { createAuthoredContent, reportTarget } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { openTestSocket } from '../../support/testSocket';
import type { AccessCase } from '../access/accessCase';
import { accessCases } from '../access/cases';
import { mutateFile, mutateObject, sampleValues } from './arbitraries';
import { importFileArbitrary } from './importFiles';

const SAMPLES_PER_FIELD = 3;

const server = setUpTestServer();
const existingIds = ['dune', 'neverwhere'];
let errorLog: jest.SpyInstance;

beforeAll(async () => {
  const { photo, targets } = await createAuthoredContent(server);
  await reportTarget(server, targets.post);
  existingIds.push(photo.id, ...Object.values(targets).map(({ targetId }) => targetId));
  errorLog = jest.spyOn(server.context.logger, 'error');
});

// Also catches failures after the response, and those of a streamed body.
afterEach(async () => {
  await server.context.backgroundTasks.waitUntilIdle();
  expect(errorLog.mock.calls.splice(0)).toEqual([]);
});

/** False if a path parameter has no URL encoding, or would make the path another endpoint's. */
function isAddressable(endpoint: Endpoint, input: object) {
  const segments = listPathParameters(endpoint).map((name) => String(input[name]));
  return segments.every((segment) => segment.isWellFormed() && !/^\.{0,2}$/.test(segment));
}

test.each(Object.keys(contract) as EndpointName[])(
  '%s answers mutated input with success or a declared client error',
  async (name) => {
    const endpoint: Endpoint = contract[name];
    const { createInput, createFile }: AccessCase = accessCases[name];
    const role = endpoint.access === 'guest' ? 'reader' : endpoint.access;
    const owner = await server.createReader({ role });
    const viewers = [
      owner,
      await server.createReader({ role: role === 'reader' ? 'editor' : role }),
    ];
    const { entries } = endpoint.input;
    const requestArbitrary = fc.record({
      viewerIndex: fc.nat(endpoint.access === 'guest' ? 2 : 1),
      input: mutateObject(entries, await createInput?.(owner, server), [
        owner.id,
        ...existingIds,
      ]).filter((input) => isAddressable(endpoint, input)),
      file: createFile ? mutateFile(await createFile()) : fc.constant(undefined),
    });
    const sampleCount =
      SAMPLES_PER_FIELD * (Object.keys(entries).length + (createFile ? 3 : 0)) + 1;
    const failures: object[] = [];

    for (const { viewerIndex, input, file } of sampleValues(requestArbitrary, sampleCount)) {
      const getToken = () => viewers[viewerIndex]?.token ?? null;
      try {
        await callEndpoint(createCheckedClient({ baseUrl: server.url, getToken }), name, input, {
          file,
        });
      } catch (error) {
        if (!(error.status < 500)) failures.push({ input, error });
        if (error.status === 401) viewers[viewerIndex] = await server.createReader({ role });
      }
    }

    expect(failures).toEqual([]);
  },
);

test.each(ROW_KINDS)(
  'mutated %s are accepted or rejected one by one, and can be exported',
  async (kind) => {
    const { id, api } = await server.createReader();
    await api.startChallengeRun({ length: 30 });
    await api.syncLog({ cursor: 0, entries: [createEntryChange()] });
    const { updatedAt: _updatedAt, ...validRow } = {
      privateBooks: createPrivateBookChange(id),
      entries: createEntryChange(),
      sessions: createSessionChange(server.clock.now()),
      notes: createNoteChange(),
      goals: { id: '2026', bookCount: 12, updatedAt: 1 },
    }[kind];
    const rows = sampleValues(
      mutateObject(CHANGE_SCHEMAS[kind].entries, validRow, existingIds),
      100,
    )
      .map((row, index) => ({ updatedAt: index + 2, ...row }))
      // A row with a late timestamp would make the server ignore every row after it.
      .sort((a, b) => (Number(a.updatedAt) || 0) - (Number(b.updatedAt) || 0));
    let rejectedCount = 0;

    for (let start = 0; start < rows.length; start += 10) {
      const { rejected } = await api.syncLog({ cursor: 0, [kind]: rows.slice(start, start + 10) });
      rejectedCount += rejected.length;
    }
    await Promise.all([api.exportLibrary(), api.exportArchive()]);

    expect(rejectedCount).toBeGreaterThan(0);
    expect(rejectedCount).toBeLessThan(rows.length);
  },
);

test('mutated socket messages cause no internal error', async () => {
  const { token } = await server.createReader();
  const topics = existingIds.flatMap((id) => [`book:${id}`, `post:${id}`, `user:${id}`]);
  const messageArbitrary = fc.oneof(
    fc.json(),
    fc.uint8Array(),
    ...clientMessageSchema.options.map(({ entries }) =>
      mutateObject(entries, { type: entries.type.literal }, [token, ...topics]).map((message) =>
        JSON.stringify(message),
      ),
    ),
  );
  const errorCodes = new Set<string>();

  for (const messages of sampleValues(fc.array(messageArbitrary, { minLength: 10 }), 20)) {
    const { socket, flush, listMessages } = await openTestSocket(server.url);
    for (const message of messages) socket.send(message);
    await flush();
    socket.close();
    for (const { error } of listMessages('error')) errorCodes.add(error.code);
  }

  expect(errorCodes).toContain('invalid_input');
  expect(errorCodes).not.toContain('internal_error');
});

test('a mutated import file is refused, or imported as rows that the contract allows', async () => {
  const reader = await server.createReader();
  const outcomes = new Set<string>();

  for (const file of sampleValues(importFileArbitrary, 25)) {
    const outcome = await importFile(server, reader, file).then(
      (report) => report.error?.code ?? report.status,
      (error) => (error.status < 500 ? 'refused' : `${error} for ${file.toString('base64')}`),
    );
    outcomes.add(outcome);
  }

  expect(['done', 'refused', 'ambiguous_dates', 'limit_exceeded']).toEqual(
    expect.arrayContaining([...outcomes]),
  );
  expect((await pullLog(reader)).entries.length).toBeGreaterThan(0);
});

test('every job completes on the data that the mutated requests stored', async () => {
  await expect(server.runJobs()).resolves.toBeUndefined();
});
