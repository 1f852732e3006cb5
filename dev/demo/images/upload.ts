import type { ApiClient } from '@reading-habit/core/client';
import sharp from 'sharp';

/** Uploads an SVG document as a JPEG, and returns the photo's id. */
export async function uploadDrawing(api: ApiClient, svg: string): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  const photo = await api.uploadPhoto({}, { file: new Uint8Array(jpeg) });
  return photo.id;
}
