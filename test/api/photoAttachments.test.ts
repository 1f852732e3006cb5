import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@reading-habit/core/dates';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { setUpTestServer } from '../support/setUpTestServer';
import { createJpeg } from '../support/testPhotos';

const server = setUpTestServer();

async function createReaderWithUpload() {
  const reader = await server.createReader();
  return { reader, photo: await reader.api.uploadPhoto({}, { file: await createJpeg() }) };
}

async function createReaderWithAvatar() {
  const { reader, photo } = await createReaderWithUpload();
  await reader.api.updateAccount({ avatarPhotoId: photo.id });
  return { reader, photo };
}

async function fetchStatus(path: string) {
  return (await fetch(server.url + path, { method: 'HEAD' })).status;
}

async function listPhotoFiles(photoId: string) {
  const fileNames = await readdir(getPhotoDirectory(server.context.config.dataDirectory));
  return fileNames.filter((fileName) => fileName.includes(photoId));
}

describe('an avatar', () => {
  test('is the small variant of the attached photo', async () => {
    const { reader, photo } = await createReaderWithAvatar();

    expect((await reader.api.getAccount()).avatarUrl).toBe(photo.smallUrl);
  });

  test('is served without a token, and kept out of shared caches', async () => {
    const { photo } = await createReaderWithAvatar();

    const { headers } = await fetch(server.url + photo.smallUrl);

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('private, max-age=300');
  });

  test('survives an update that omits it or repeats it', async () => {
    const { reader, photo } = await createReaderWithAvatar();

    await reader.api.updateAccount({ avatarPhotoId: photo.id });
    const account = await reader.api.updateAccount({ bio: 'Mostly essays' });

    expect(account.avatarUrl).toBe(photo.smallUrl);
    expect(await fetchStatus(photo.url)).toBe(200);
  });

  test('stops being served once it is removed', async () => {
    const { reader, photo } = await createReaderWithAvatar();

    const account = await reader.api.updateAccount({ avatarPhotoId: null });

    expect(account.avatarUrl).toBeNull();
    expect(await fetchStatus(photo.url)).toBe(404);
  });

  test("cannot be another reader's upload, and the refusal changes nothing", async () => {
    const { reader, photo } = await createReaderWithAvatar();
    const { photo: foreignPhoto } = await createReaderWithUpload();

    await expect(
      reader.api.updateAccount({ bio: 'Changed', avatarPhotoId: foreignPhoto.id }),
    ).rejects.toMatchObject({ code: 'not_found' });

    expect(await reader.api.getAccount()).toMatchObject({ bio: null, avatarUrl: photo.smallUrl });
    expect(await fetchStatus(photo.url)).toBe(200);
  });
});

test('an unattached photo is served to nobody but its uploader', async () => {
  const { photo } = await createReaderWithUpload();
  const otherReader = await server.createReader();

  expect(await fetchStatus(photo.url)).toBe(404);
  await expect(otherReader.api.getPhoto({ photoId: photo.id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('the clean-up job', () => {
  test('keeps a recent upload', async () => {
    const { photo } = await createReaderWithUpload();

    await server.runJobs();

    expect(await listPhotoFiles(photo.id)).toHaveLength(2);
  });

  test('deletes a day-old upload unless it is attached', async () => {
    const { photo: unattachedPhoto } = await createReaderWithUpload();
    const { photo: attachedPhoto } = await createReaderWithAvatar();

    server.clock.advanceBy(DAY_MS);
    await server.runJobs();

    expect(await listPhotoFiles(unattachedPhoto.id)).toEqual([]);
    expect(await listPhotoFiles(attachedPhoto.id)).toHaveLength(2);
  });

  test('deletes a replaced avatar', async () => {
    const { reader, photo } = await createReaderWithAvatar();
    const newPhoto = await reader.api.uploadPhoto({}, { file: await createJpeg() });
    await reader.api.updateAccount({ avatarPhotoId: newPhoto.id });

    await server.runJobs();

    expect(await listPhotoFiles(photo.id)).toEqual([]);
  });

  test('retries after a failure of the store', async () => {
    const { reader, photo } = await createReaderWithAvatar();
    await reader.api.updateAccount({ avatarPhotoId: null });
    jest.spyOn(server.context.photoStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(server.runJobs()).rejects.toThrow('EIO');

    await server.runJobs();

    expect(await listPhotoFiles(photo.id)).toEqual([]);
  });
});
