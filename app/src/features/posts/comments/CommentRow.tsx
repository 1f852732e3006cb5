import type { PostComment } from '@reading-habit/core/posts/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Column } from '../../../ui/Column';
import { formatRelativeTime } from '../../../ui/format';
import { Row } from '../../../ui/Row';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { messages } from '../messages';
import { CommentMenu } from './CommentMenu';

export function CommentRow({ comment }: { comment: PostComment }): ReactElement {
  const { author } = comment;
  return (
    <Row role="article" gap="md" align="flex-start">
      <Avatar nickname={author.nickname} avatarUrl={author.avatarUrl} size={32} />
      <Column grow>
        <Row wrap>
          <Text variant="label">{author.nickname}</Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </Row>
        <Text selectable variant="prose">
          {comment.text}
        </Text>
        {comment.hidden && <Tag tone="accent" icon={EyeOff} label={messages.comments.hidden} />}
      </Column>
      <CommentMenu key={comment.id} comment={comment} />
    </Row>
  );
}
