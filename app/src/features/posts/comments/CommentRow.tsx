import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_AVATAR_SIZE } from '../../../ui/Avatar';
import { Column } from '../../../ui/Column';
import { formatRelativeTime } from '../../../ui/format';
import { Row } from '../../../ui/Row';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { AuthorLink } from '../../readers/AuthorLink';
import { CommentMenu, type CommentProps } from './CommentMenu';

export function CommentRow({ comment, wording }: CommentProps): ReactElement {
  return (
    <Column role="article" gap="xs">
      <Row>
        <AuthorLink author={comment.author}>
          <Text variant="caption" color="muted">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </AuthorLink>
        <CommentMenu key={comment.id} comment={comment} wording={wording} />
      </Row>
      <Column gap="xs" style={styles.body}>
        <Text selectable variant="prose">
          {comment.text}
        </Text>
        {comment.hidden && <Tag tone="accent" icon={EyeOff} label={wording.comments.hidden} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ body: { paddingLeft: DEFAULT_AVATAR_SIZE + spacing.md } });
