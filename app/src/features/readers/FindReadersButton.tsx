import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { messages } from './messages';
import { openReaderSearch } from './navigation';

export function FindReadersButton(): ReactElement {
  return (
    <IconButton icon={UserRoundSearch} label={messages.findReaders} onPress={openReaderSearch} />
  );
}
