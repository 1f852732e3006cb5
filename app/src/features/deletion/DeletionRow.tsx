import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';

export function DeletionRow(): ReactElement {
  return (
    <ListRow
      icon={Trash}
      title={messages.title}
      destructive
      showChevron
      onPress={() => router.push('/settings/delete')}
    />
  );
}
