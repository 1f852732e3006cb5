import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type PickedFile = Pick<DocumentPickerAsset, 'name' | 'size' | 'uri'>;

/** Opens the system's file picker, and resolves to null if the reader cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's file providers give one CSV file many different media types.
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0] ?? null;
}
