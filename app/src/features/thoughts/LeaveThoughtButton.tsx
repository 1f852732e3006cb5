import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { messages } from './messages';
import { openNewThought } from './navigation';

interface LeaveThoughtButtonProps {
  bookId: string;
  grow?: boolean;
}

export function LeaveThoughtButton({ bookId, grow }: LeaveThoughtButtonProps): ReactElement {
  return (
    <Button
      grow={grow}
      variant="quiet"
      icon={MessageSquarePlus}
      label={messages.compose.title}
      onPress={() => openNewThought(bookId)}
    />
  );
}
