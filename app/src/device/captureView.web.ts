import type { View } from 'react-native';
import { readFileBytes } from './fileBytes';

/** The density of a phone, so that a picture made on a desktop is as sharp. */
const PIXEL_RATIO = 3;

/** Renders `view` as a PNG. The renderer is large, so it is fetched on first use. */
export async function captureView(view: View): Promise<ArrayBuffer> {
  const { default: html2canvas } = await import('html2canvas');
  // In react-native-web, a view's ref is its DOM element.
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    scale: PIXEL_RATIO,
    logging: false,
  });
  return readFileBytes(canvas.toDataURL('image/png'));
}
