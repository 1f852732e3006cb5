import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { useReader } from '../../services/hooks';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { PrivateBookSheet } from './PrivateBookSheet';

async function deleteBookAndReads(logStore: LogStore, bookId: string): Promise<void> {
  for (const entry of logStore.listReads(bookId)) await logStore.removeEntry(entry.id);
  await logStore.privateBookEditor.deleteBook(bookId);
}

/** The header buttons of a private book's page. */
export const PrivateBookActions = observer(function PrivateBookActions({
  bookId,
}: {
  bookId: string;
}): ReactElement | null {
  const logStore = useReader()?.logStore;
  const confirm = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const book = logStore?.getPrivateBook(bookId);
  if (!logStore || !book) return null;

  const confirmDeletion = async (): Promise<void> => {
    if (!(await confirm(messages.deleteConfirmation))) return;
    if (await saveEdit(() => deleteBookAndReads(logStore, bookId))) goBack();
  };
  return (
    <>
      <IconButton icon={Pencil} label={messages.editBook} onPress={() => setIsEditing(true)} />
      <IconButton icon={Trash} label={messages.deleteBook} onPress={confirmDeletion} />
      {isEditing && (
        <PrivateBookSheet logStore={logStore} book={book} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
});
