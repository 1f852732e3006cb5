import { callEndpoint } from '@reading-habit/core/client';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import { getRateLimitName } from '@reading-habit/core/endpoint';
import { eraseAccountsJob } from '@reading-habit/server/deletion/jobs';
import { createCsv } from '../../support/imports';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createJpeg } from '../../support/testPhotos';
import type { TestReader } from '../../support/testServer';
import { accessCases } from '../access/cases';
import { findPhotoFiles, findTablesContaining } from './storedData';

const WRITE_ENDPOINT_NAMES = (Object.keys(contract) as EndpointName[]).filter(
  (name) => contract[name].method !== 'GET' && contract[name].access === 'reader',
);

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function eraseReader({ api }: TestReader) {
  await api.requestDeletion();
  await eraseAccountsJob.run(server.context);
}

test.each(WRITE_ENDPOINT_NAMES)(
  '%s stores nothing for an account erased in flight',
  async (name) => {
    const reader = await server.createReader();
    const { createInput, createFile } = accessCases[name];
    const input = (await createInput?.(await server.createReader(), server)) ?? {};
    const file = await createFile?.();
    // The rate limiter runs after authentication and before the handler.
    const rateLimiter = server.context.rateLimiters[getRateLimitName(contract[name])];
    jest.spyOn(rateLimiter, 'consume').mockImplementationOnce(() => eraseReader(reader));

    const [outcome] = await Promise.allSettled([callEndpoint(reader.api, name, input, { file })]);

    expect(outcome).not.toMatchObject({ reason: { status: 500 } });
    expect(await findTablesContaining(server, [reader.id])).toEqual([]);
  },
);

test('an upload that writes its files after the erasure deletes them again', async () => {
  const reader = await server.createReader();
  const { photoStore } = server.context;
  const { writeFile } = photoStore;
  let erasure: Promise<void> | undefined;
  const writeSpy = jest.spyOn(photoStore, 'writeFile').mockImplementation(async (...args) => {
    erasure ??= eraseReader(reader);
    await erasure;
    await writeFile(...args);
  });

  const upload = reader.api.uploadPhoto({}, { file: await createJpeg() });

  await expect(upload).rejects.toMatchObject({ status: 401 });
  const fileNames = writeSpy.mock.calls.map(([fileName]) => fileName);
  expect(await findPhotoFiles(server, fileNames)).toEqual([]);
});

test('an import that has not run yet is erased instead of resumed', async () => {
  const reader = await server.createReader();
  // Drops the import's background task, as a restart would.
  jest.spyOn(server.context.backgroundTasks, 'start').mockImplementation(() => undefined);
  await reader.api.startImport({}, { file: createCsv([{ Title: 'Tides', Author: 'A. Holt' }]) });
  expect(await findTablesContaining(server, [reader.id])).toContain('importBatches');
  jest.restoreAllMocks();

  await reader.api.requestDeletion();
  await server.runJobs();

  expect(await findTablesContaining(server, [reader.id])).toEqual([]);
});
