import { messages } from '../../services/messages';
import { showErrorToast } from '../../ui/toast';

/** Runs an edit of the log. If the device cannot store it, shows a toast and resolves to false. */
export async function saveEdit(edit: () => Promise<unknown>): Promise<boolean> {
  try {
    await edit();
    return true;
  } catch {
    showErrorToast(messages.saveFailed);
    return false;
  }
}
