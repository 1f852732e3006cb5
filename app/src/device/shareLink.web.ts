import { setStringAsync } from 'expo-clipboard';
import { messages } from '../ui/messages';
import { showErrorToast, showToast } from '../ui/toast';

/** Copies `url`, because many browsers have no share sheet. */
export async function shareLink(url: string): Promise<void> {
  if (await setStringAsync(url)) showToast(messages.linkCopied);
  else showErrorToast(messages.linkNotCopied);
}
