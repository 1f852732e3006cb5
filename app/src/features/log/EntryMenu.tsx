import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { ActionMenu } from '../../ui/ActionMenu';
import { useConfirm } from '../../ui/confirm';
import type { EntryEditorProps } from './entryProps';
import { messages } from './messages';
import { saveEdit } from './saveEdit';
import { useFinishActions } from './useFinishActions';

const STATUS_ICONS: Record<EntryStatus, LucideIcon> = {
  reading: BookOpen,
  want: Bookmark,
  finished: Check,
  dropped: BookX,
};

export function EntryMenu({ logStore, entry, book }: EntryEditorProps): ReactElement {
  const confirm = useConfirm();
  const { finishEntry } = useFinishActions({ logStore, entry, book });

  async function changeStatus(status: EntryStatus): Promise<void> {
    if (status === 'finished') await finishEntry();
    else await saveEdit(() => logStore.setStatus(entry.id, status));
  }

  async function confirmRemoval(): Promise<void> {
    if (!(await confirm(messages.removeEntryConfirmation))) return;
    if (await saveEdit(() => logStore.removeEntry(entry.id))) goBack();
  }

  const statusActions = ENTRY_STATUSES.filter((status) => status !== entry.status).map(
    (status) => ({
      label: messages.moveTo(messages.statuses[status]),
      icon: STATUS_ICONS[status],
      onPress: () => changeStatus(status),
    }),
  );
  return (
    <ActionMenu
      label={messages.entryOptions}
      title={book.title}
      actions={[
        ...statusActions,
        { label: messages.removeEntry, icon: Trash, destructive: true, onPress: confirmRemoval },
      ]}
    />
  );
}
