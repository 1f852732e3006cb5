import { showToast } from '../../ui/toast';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

/** Every screen finishes a book through this function. */
export async function finishEntry(logStore: LogStore, entryId: string): Promise<void> {
  const isSaved = await saveEdit(() => logStore.setStatus(entryId, 'finished'));
  if (isSaved) showToast(messages.bookFinished);
}
