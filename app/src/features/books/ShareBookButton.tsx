import type { BookSummary } from '@reading-habit/core/books/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { resolveServerUrl } from '../../device/serverUrl';
import { shareLink } from '../../device/shareLink';
import { IconButton } from '../../ui/IconButton';
import { messages } from './messages';

export function ShareBookButton({ book }: { book: BookSummary }): ReactElement {
  const url = resolveServerUrl(`/book/${encodeURIComponent(book.id)}`);
  return (
    <IconButton icon={Share} label={messages.share} onPress={() => shareLink(url, book.title)} />
  );
}
