import type { BlockedReader } from '@reading-habit/core/blocks/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient } from '@tanstack/react-query';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { showErrorToast, showToast } from '../../ui/toast';
import { messages } from './messages';

type BlockAction = (reader: BlockedReader) => Promise<void>;

/** Both actions ask first. They invalidate every query, because a block applies to all content. */
export function useBlocking(): { blockReader: BlockAction; unblockReader: BlockAction } {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const block = useApiMutation('blockReader', {
    onSuccess() {
      showToast(messages.blocked);
      void queryClient.invalidateQueries();
    },
    onError: (error) =>
      hasErrorCode(error, 'limit_exceeded')
        ? showErrorToast(messages.limitReached)
        : showSaveError(),
  });
  const unblock = useApiMutation('unblockReader', {
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  return {
    async blockReader({ id, nickname }) {
      if (await confirm(messages.blockConfirmation(nickname))) block.mutate({ userId: id });
    },
    async unblockReader({ id, nickname }) {
      if (await confirm(messages.unblockConfirmation(nickname))) unblock.mutate({ userId: id });
    },
  };
}
