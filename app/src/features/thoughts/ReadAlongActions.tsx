import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { LeaveThoughtButton } from './LeaveThoughtButton';
import { messages } from './messages';
import { openReadAlong } from './navigation';

/** Leads from a log entry to its book's thoughts. A private book has none. */
export const ReadAlongActions = memo(function ReadAlongActions({
  bookId,
}: {
  bookId: string;
}): ReactElement | null {
  if (isPrivateBookId(bookId)) return null;
  return (
    <ButtonRow>
      <Button
        grow
        variant="quiet"
        icon={MessagesSquare}
        label={messages.title}
        onPress={() => openReadAlong(bookId)}
      />
      <LeaveThoughtButton grow bookId={bookId} />
    </ButtonRow>
  );
});
