import { Share } from 'react-native';

/** Opens the system's share sheet for `url`. */
export async function shareLink(url: string, title: string): Promise<void> {
  // Android ignores the `url` field, so the URL is sent in `message`.
  await Share.share({ title, message: `${title}\n${url}` });
}
