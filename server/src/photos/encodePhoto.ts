import { ApiError } from '@reading-habit/core/errors';
import { PHOTO_LONG_SIDE, type PhotoVariant } from '@reading-habit/core/photos/rules';
import sharp, { type Sharp } from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_INPUT_SIDE = 16_000;
const JPEG_QUALITY = 82;
const JPEG_AND_PNG_SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

// No image is decoded twice, so the cache would only hold memory.
sharp.cache(false);

interface EncodedPhoto {
  width: number;
  height: number;
  variants: Record<PhotoVariant, Buffer>;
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
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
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
function createJpegPipeline(image: Buffer, longSide: number): Sharp {
  // Some phones write JPEGs that decode correctly but raise a warning.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
}

/** Decodes an untrusted upload, and returns upright, resized JPEGs without metadata. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  assertSupportedFormat(file);
  await assertSupportedDimensions(file);

  const { data: full, info } = await createJpegPipeline(file, PHOTO_LONG_SIDE.full)
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  const small = await createJpegPipeline(full, PHOTO_LONG_SIDE.small).toBuffer();
  return { width: info.width, height: info.height, variants: { full, small } };
}
