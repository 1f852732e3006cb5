import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { readFileBytes } from './fileBytes';

/** Renders `view` as a PNG, at the display's pixel density. */
export async function captureView(view: View): Promise<ArrayBuffer> {
  const location = await captureRef(view, { format: 'png' });
  try {
    // iOS returns a bare path, and Android a file URI.
    return await readFileBytes(location.startsWith('/') ? `file://${location}` : location);
  } finally {
    releaseCapture(location);
  }
}
