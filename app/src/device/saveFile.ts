import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet, from which the reader saves or sends the file. */
export async function saveFile(
  fileName: string,
  mediaType: string,
  content: ArrayBuffer,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
}
