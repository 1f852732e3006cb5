import { Keyboard } from 'react-native';
import { playSuccessHaptic } from '../../device/haptics';
import { useConfirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';
import type { EntryEditorProps } from './entryProps';
import { useShowFinishedBook } from './FinishedBookProvider';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

interface FinishActions {
  /** Marks the entry finished, then offers a review and the next book. */
  finishEntry(): Promise<void>;
  /** Call it after saving progress. It shows `toastMessage`, or at 100% offers to finish the book. */
  acknowledgeProgress(toastMessage?: string): Promise<void>;
}

/** Every screen finishes a book through this hook. */
export function useFinishActions({ logStore, entry, book }: EntryEditorProps): FinishActions {
  const confirm = useConfirm();
  const showFinishedBook = useShowFinishedBook();

  async function finishEntry(): Promise<void> {
    if (!(await saveEdit(() => logStore.setStatus(entry.id, 'finished')))) return;
    Keyboard.dismiss();
    playSuccessHaptic();
    showFinishedBook({ logStore, entry, book });
  }

  async function acknowledgeProgress(toastMessage = messages.progressSaved): Promise<void> {
    const savedEntry = logStore.getEntry(entry.id);
    const canFinish = savedEntry?.percent === 100 && savedEntry.status !== 'finished';
    // The toast waits for a frame, so that it does not delay the paint of the new progress.
    if (!canFinish) requestAnimationFrame(() => showToast(toastMessage));
    else if (await confirm(messages.finishConfirmation)) await finishEntry();
  }

  return { finishEntry, acknowledgeProgress };
}
