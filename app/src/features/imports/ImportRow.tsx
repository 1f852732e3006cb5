import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';
import { openImport } from './navigation';

export function ImportRow(): ReactElement {
  return (
    <ListRow
      icon={FileUp}
      title={messages.open}
      subtitle={messages.openSubtitle}
      onPress={openImport}
    />
  );
}
