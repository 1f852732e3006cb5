import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES, type PhotoVariant } from '@reading-habit/core/photos/rules';
import { MAX_UNATTACHED_PHOTOS } from '@reading-habit/server/photos/queries';
import sharp from 'sharp';
import { setUpTestServer } from '../support/setUpTestServer';
import { createImage, createJpeg } from '../support/testPhotos';

const server = setUpTestServer();

async function uploadAndDownload(file: Buffer, variant?: PhotoVariant) {
  const { api } = await server.createReader();
  const { id } = await api.uploadPhoto({}, { file });
  return sharp(Buffer.from(await api.getPhoto({ photoId: id, variant })));
}

/** Returns a JPEG stored as 200x100 with a black left half, which orientation 6 shows at the top. */
async function createRotatedJpegWithGps() {
  const blackHalf = await createImage(100, 100, 'black').png().toBuffer();
  return createImage(200, 100, 'white')
    .composite([{ input: blackHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
}

/** Returns a tiny PNG whose IHDR chunk declares `width` and `height`. */
async function createPngWithHeader(width: number, height: number) {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function createTruncatedJpeg() {
  const jpeg = await createJpeg(800, 800);
  return jpeg.subarray(0, jpeg.length / 2);
}

test('turns a JPEG with orientation 6 upright', async () => {
  const photo = await uploadAndDownload(await createRotatedJpegWithGps());

  const { data, info } = await photo.greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 100, height: 200 });
  const [topRightPixel, bottomLeftPixel] = [data[info.width - 1], data.at(-info.width)];
  expect(topRightPixel).toBeLessThan(10);
  expect(bottomLeftPixel).toBeGreaterThan(245);
});

test.each(['full', 'small'] as const)(
  'strips GPS and all other metadata from %s',
  async (variant) => {
    const file = await createRotatedJpegWithGps();
    expect(await sharp(file).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

    const photo = await uploadAndDownload(file, variant);

    const { exif, icc, iptc, xmp, orientation } = await photo.metadata();
    expect({ exif, icc, iptc, xmp, orientation }).toEqual({});
  },
);

test.each([
  { size: [4000, 3000], variant: 'full', expected: [1600, 1200] },
  { size: [1000, 2000], variant: 'full', expected: [800, 1600] },
  { size: [1000, 2000], variant: 'small', expected: [240, 480] },
  { size: [64, 48], variant: 'full', expected: [64, 48] },
  { size: [16_000, 1], variant: 'small', expected: [480, 1] },
] as const)('resizes $size to $expected as $variant', async ({ size, variant, expected }) => {
  const photo = await uploadAndDownload(await createJpeg(...size), variant);

  const { width, height } = await photo.metadata();
  expect([width, height]).toEqual(expected);
});

test('serves a transparent PNG as a JPEG on white', async () => {
  const photo = await uploadAndDownload(await createImage(8, 8, 'transparent').png().toBuffer());

  expect((await photo.metadata()).format).toBe('jpeg');
  expect(new Set(await photo.raw().toBuffer())).toEqual(new Set([255]));
});

test.each([
  ['an empty body', () => Buffer.alloc(0), 415, /not a JPEG or PNG/],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 415, /not a JPEG or PNG/],
  ['a WebP', () => createImage().webp().toBuffer(), 415, /not a JPEG or PNG/],
  ['a JPEG signature alone', () => Buffer.from('ffd8ffe0', 'hex'), 400, /corrupt/],
  ['a truncated JPEG', createTruncatedJpeg, 400, /truncated/],
  ['too many pixels', () => createPngWithHeader(15_000, 15_000), 400, /15000x15000 exceed/],
  ['too long a side', () => createPngWithHeader(100_000, 2), 400, /100000x2 exceed/],
  ['more than 5 MB', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /exceeds 5242880 bytes/],
])('refuses %s with the reason and stores nothing', async (_name, createFile, status, pattern) => {
  const reader = await server.createReader();

  await expect(reader.api.uploadPhoto({}, { file: await createFile() })).rejects.toMatchObject({
    status,
    message: expect.stringMatching(pattern),
  });

  const photoQuery = server.context.db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', reader.id);
  expect(await photoQuery.execute()).toEqual([]);
});

test('limits the unattached photos of an account, also under concurrent uploads', async () => {
  const { api } = await server.createReader();
  const file = await createJpeg();

  const results = await Promise.allSettled(
    Array.from({ length: MAX_UNATTACHED_PHOTOS + 1 }, () => api.uploadPhoto({}, { file })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_exceeded' } },
  ]);
});
