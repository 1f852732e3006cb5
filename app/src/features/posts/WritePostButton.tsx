import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { messages } from './messages';
import { openCompose } from './navigation';

export function WritePostButton({ bookId }: { bookId: string }): ReactElement {
  return (
    <Button
      variant="quiet"
      icon={SquarePen}
      label={messages.write}
      onPress={() => openCompose(bookId)}
    />
  );
}
