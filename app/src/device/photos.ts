import { PHOTO_LONG_SIDE } from '@reading-habit/core/photos/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestCameraPermission } from './camera';

const JPEG_QUALITY = 0.85;

export type PhotoSource = 'gallery' | 'camera';

export class PhotoPermissionError extends Error {
  override readonly name = 'PhotoPermissionError';

  constructor(source: PhotoSource) {
    super(`Permission denied for photo source "${source}"`);
  }
}

/** Always re-encodes, because iOS can label a HEIC file as JPEG, and browsers ignore `maxWidth`. */
async function encodeAsJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  // A decoded camera photo takes tens of megabytes, too many to leave to the garbage collector.
  original.release();

  const longSide = PHOTO_LONG_SIDE.full;
  if (Math.max(width, height) > longSide) {
    context.resize(width > height ? { width: longSide } : { height: longSide });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  resized.release();
  context.release();
  return jpeg.uri;
}

/** Returns the URIs of up to `maxCount` local JPEG files, or none if the picker was cancelled. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  if (source === 'camera' && !(await requestCameraPermission())) {
    throw new PhotoPermissionError(source);
  }
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));
  if (errorCode === 'permission') throw new PhotoPermissionError(source);
  if (errorCode) throw new Error(`Photo source "${source}" failed with ${errorCode}`);

  const jpegUris: string[] = [];
  // Browsers and older Android pickers ignore `selectionLimit`.
  for (const { uri } of assets.slice(0, maxCount)) {
    if (uri) jpegUris.push(await encodeAsJpeg(uri));
  }
  return jpegUris;
}
