import type { Post } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { waitForPendingFetches } from '../../services/waitForPendingFetches';
import { useConfirm } from '../../ui/confirm';
import { Text } from '../../ui/Text';
import { showErrorToast } from '../../ui/toast';
import { POST_QUERY_FILTERS, updateCachedPost } from '../posts/postCache';
import { CoverPanel } from '../spoilers/CoverPanel';
import { messages } from './messages';
import { findUnlockPage } from './readerPosition';

/** Says where a thought opens, in place of the text that the server withheld. */
export const LockedThought = observer(function LockedThought({
  thought,
}: {
  thought: Post;
}): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const percent = thought.percent ?? 0;
  const page = findUnlockPage(useReader()?.logStore, thought.book, percent);
  const revealThought = useApiMutation('revealThought', {
    async onSuccess(revealedThought) {
      await waitForPendingFetches(queryClient, POST_QUERY_FILTERS);
      updateCachedPost(queryClient, revealedThought.id, () => revealedThought);
    },
    onError: () => showErrorToast(messages.revealFailed),
  });

  async function requestReveal(): Promise<void> {
    if (await confirm(messages.revealConfirmation)) revealThought.mutate({ thoughtId: thought.id });
  }

  return (
    <CoverPanel
      icon={Lock}
      action={{ label: messages.reveal, loading: revealThought.isPending, onPress: requestReveal }}
    >
      {messages.locked.beforeTitle}
      <Text variant="label" color="muted">
        {thought.book?.title}
      </Text>
      {messages.locked.afterTitle(percent, page)}
    </CoverPanel>
  );
});
