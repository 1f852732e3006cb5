import type { Post } from '@reading-habit/core/posts/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { formatRelativeTime, preventLineBreaks } from '../../ui/format';
import { Text } from '../../ui/Text';
import { joinDetails } from '../books/bookText';
import { messages as thoughtMessages } from '../thoughts/messages';
import { findUnlockPage } from '../thoughts/readerPosition';
import { messages } from './messages';

/** A post's type and age. A thought has its position in the reader's own edition instead. */
export const PostCaption = observer(function PostCaption({ post }: { post: Post }): ReactElement {
  const logStore = useReader()?.logStore;
  const percent = post.percent ?? 0;
  const label =
    post.type === 'thought'
      ? thoughtMessages.position(percent, findUnlockPage(logStore, post.book, percent))
      : messages.types[post.type];
  return (
    <Text variant="caption" color="muted">
      {joinDetails([label, preventLineBreaks(formatRelativeTime(post.createdAt))])}
    </Text>
  );
});
