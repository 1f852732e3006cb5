import { commentTextSchema, MAX_COMMENT_LENGTH } from '@reading-habit/core/posts/contract';
import { countCharacters } from '@reading-habit/core/schemas';
import { useQueryClient } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { useApiMutation } from '../../../services/useApiMutation';
import { Column } from '../../../ui/Column';
import { useDiscardGuard } from '../../../ui/discardGuard';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { TextField } from '../../../ui/TextField';
import { layout } from '../../../ui/tokens';
import type { PostWording } from '../wording';
import { cacheComment } from './commentCache';

const COUNTER_MIN_LENGTH = MAX_COMMENT_LENGTH * 0.8;

interface CommentComposerProps {
  postId: string;
  wording: PostWording;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

/** Each edit gets a new key, so only a resend of the same text counts as a retry. */
function createDraft(text = ''): { text: string; idempotencyKey: string } {
  return { text, idempotencyKey: createUuid() };
}

export function CommentComposer({
  postId,
  wording,
  inputRef,
  onSent,
}: CommentComposerProps): ReactElement {
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(createDraft);
  const { issues } = v.safeParse(commentTextSchema, draft.text);
  const isNearLimit = countCharacters(draft.text) >= COUNTER_MIN_LENGTH;
  const hasText = draft.text.trim() !== '';
  useDiscardGuard(hasText);

  const createComment = useApiMutation('createComment', {
    onSuccess(comment, { idempotencyKey }) {
      cacheComment(queryClient, comment);
      // Text that was edited while the request was in flight stays.
      setDraft((current) => (current.idempotencyKey === idempotencyKey ? createDraft() : current));
      onSent(comment.id);
    },
  });

  return (
    <Row>
      <Column grow>
        <TextField
          ref={inputRef}
          multiline
          hideLabel
          label={wording.comments.fieldLabel}
          placeholder={wording.comments.fieldLabel}
          value={draft.text}
          error={hasText ? issues?.[0].message : undefined}
          maxCharacters={isNearLimit ? MAX_COMMENT_LENGTH : undefined}
          onChangeText={(text) => setDraft(createDraft(text))}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon={SendHorizontal}
        color="action"
        label={wording.comments.send}
        disabled={issues !== undefined || createComment.isPending}
        onPress={() => createComment.mutate({ postId, ...draft })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minHeight: layout.touchTarget, maxHeight: 120 } });
