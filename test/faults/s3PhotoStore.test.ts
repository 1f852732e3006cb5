import { randomUUID } from 'node:crypto';
import { listPhotoPaths } from '@reading-habit/production/diskPhotoStore';
import { createS3PhotoStore } from '@reading-habit/production/s3PhotoStore';
import { AwsClient } from 'aws4fetch';
import { createJpeg } from '../support/testPhotos';
import { createStorage, startServer } from './support/servers';
import { describeOnPostgres } from './support/suite';
import { startTcpProxy } from './support/tcpProxy';

const { TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

const S3_SETTINGS = {
  S3_URL: `${TEST_S3_URL}/photos-${randomUUID()}`,
  S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
};

const describeWithS3 = TEST_S3_URL ? describe : describe.skip;

async function sendBucketRequest(method: 'PUT' | 'DELETE') {
  const client = new AwsClient({
    accessKeyId: TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
    service: 's3',
  });
  const response = await client.fetch(S3_SETTINGS.S3_URL, { method });
  if (!response.ok) throw new Error(`${method} of the bucket failed: ${await response.text()}`);
}

test('incomplete settings are named', () => {
  expect(() => createS3PhotoStore({ S3_ACCESS_KEY_ID: 'key' })).toThrow(
    'S3_URL is required\nS3_SECRET_ACCESS_KEY is required',
  );
});

describeWithS3('with the store at TEST_S3_URL', () => {
  beforeAll(() => sendBucketRequest('PUT'));
  afterAll(() => sendBucketRequest('DELETE'));

  test('a written file is read back unchanged', async () => {
    const store = createS3PhotoStore(S3_SETTINGS);
    const content = await createJpeg();

    await store.writeFile('written.jpg', content);

    expect(await store.readFile('written.jpg')).toEqual(content);
  });

  test('a missing file reads as null, and can be deleted', async () => {
    const store = createS3PhotoStore(S3_SETTINGS);

    await store.deleteFile('missing.jpg');

    expect(await store.readFile('missing.jpg')).toBeNull();
  });

  test.each([
    ['SignatureDoesNotMatch', { S3_SECRET_ACCESS_KEY: 'wrong' }],
    ['NoSuchBucket', { S3_URL: `${S3_SETTINGS.S3_URL}-missing` }],
  ])('%s is an error, not a missing file', async (errorCode, settings) => {
    const store = createS3PhotoStore({ ...S3_SETTINGS, ...settings });

    await expect(store.readFile('missing.jpg')).rejects.toMatchObject({
      cause: { message: expect.stringContaining(errorCode) },
    });
  });

  test("an erased account's photo leaves the bucket", async () => {
    const server = await startServer(S3_SETTINGS);
    const { api } = await server.createReader();
    const { id } = await api.uploadPhoto({}, { file: await createJpeg() });
    const readObject = () => createS3PhotoStore(S3_SETTINGS).readFile(`${id}-full.jpg`);
    expect(await readObject()).not.toBeNull();

    await api.requestDeletion();
    await server.runJobs();

    expect(await readObject()).toBeNull();
  });

  test('an upload answers 503 while the store is unreachable, then works again', async () => {
    const proxy = await startTcpProxy(S3_SETTINGS.S3_URL, 80);
    const server = await startServer({ ...S3_SETTINGS, S3_URL: proxy.url });
    const { api } = await server.createReader();
    const uploadPhoto = async () => api.uploadPhoto({}, { file: await createJpeg() });

    proxy.cutConnections();
    await expect(uploadPhoto()).rejects.toMatchObject({ status: 503, code: 'storage_unavailable' });

    proxy.resumeForwarding();
    expect(await uploadPhoto()).toHaveProperty('id');
  });

  describeOnPostgres('and two servers that share no disk', () => {
    test('one serves a photo that was uploaded to the other', async () => {
      const { DATABASE_URL } = await createStorage('postgres');
      const first = await startServer({ ...S3_SETTINGS, DATABASE_URL });
      const second = await startServer({ ...S3_SETTINGS, DATABASE_URL });
      const { api } = await first.createReader();

      const { id: photoId } = await api.uploadPhoto({}, { file: await createJpeg() });
      await api.updateAccount({ avatarPhotoId: photoId });

      const expectedPhoto = Buffer.from(await api.getPhoto({ photoId }));
      expect(Buffer.from(await second.guest.getPhoto({ photoId }))).toEqual(expectedPhoto);
      expect(await listPhotoPaths(first.settings.DATA_DIR)).toEqual([]);
    });
  });
});
