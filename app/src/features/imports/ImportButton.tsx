import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { messages } from './messages';
import { openImport } from './navigation';

export function ImportButton(): ReactElement {
  return <Button variant="text" icon={FileUp} label={messages.open} onPress={openImport} />;
}
