import { ApiError } from '@reading-habit/core/errors';
import { PHOTO_LONG_SIDE, type PhotoVariant } from '@reading-habit/core/photos/rules';
import type { Sharp, SharpOptions } from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_INPUT_SIDE = 16_000;
const JPEG_QUALITY = 82;
const JPEG_AND_PNG_SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

interface EncodedPhoto {
  width: number;
  height: number;
  variants: Record<PhotoVariant, Buffer>;
}

/** Loads sharp on first use, because it adds 16 MB to a process. */
async function openImage(image: Buffer, options: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // No image is decoded twice, so the cache would only hold memory.
  sharp.cache(false);
  return sharp(image, options);
}

/** Runs before sharp, so that its parsers for other formats, such as SVG, never see an upload. */
function assertSupportedFormat(file: Buffer): void {
  const leadingHex = file.toString('hex', 0, 8);
  if (!JPEG_AND_PNG_SIGNATURES.some((signature) => leadingHex.startsWith(signature))) {
    throw new ApiError('unsupported_media_type', 'The file is not a JPEG or PNG image');
  }
}

/** Reads only the header, because a small file can declare gigabytes of pixels. */
async function assertSupportedDimensions(file: Buffer): Promise<void> {
  const image = await openImage(file, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodeError);
  if (width * height > MAX_INPUT_PIXEL_COUNT || Math.max(width, height) > MAX_INPUT_SIDE) {
    throw new ApiError(
      'invalid_input',
      `Image dimensions ${width}x${height} exceed ${MAX_INPUT_PIXEL_COUNT} pixels in total or ${MAX_INPUT_SIDE} per side`,
    );
  }
}

function throwDecodeError(): never {
  throw new ApiError('invalid_input', 'The image is corrupt or truncated');
}

/** sharp writes no metadata unless it is asked to. */
async function createJpegPipeline(file: Buffer, longSide: number): Promise<Sharp> {
  // Some phones write JPEGs that decode correctly but raise a warning.
  const image = await openImage(file, { autoOrient: true, failOn: 'error' });
  return image
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
}

/** Decodes an untrusted upload, and returns upright, resized JPEGs without metadata. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  assertSupportedFormat(file);
  await assertSupportedDimensions(file);

  const fullPipeline = await createJpegPipeline(file, PHOTO_LONG_SIDE.full);
  const { data: full, info } = await fullPipeline
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  const smallPipeline = await createJpegPipeline(full, PHOTO_LONG_SIDE.small);
  const small = await smallPipeline.toBuffer();
  return { width: info.width, height: info.height, variants: { full, small } };
}
