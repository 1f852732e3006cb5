import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { showErrorToast, showToast } from '../../ui/toast';
import { messages } from './messages';
import { ReasonSheet } from './ReasonSheet';

export interface SuspendSheetProps {
  reader: { id: string; nickname: string };
  onClose: () => void;
}

export function SuspendSheet({ reader, onClose }: SuspendSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const suspend = useApiMutation('suspendReader', {
    onSuccess() {
      showToast(messages.outcomes.suspend);
      onClose();
      void queryClient.invalidateQueries();
    },
    onError: (error) =>
      hasErrorCode(error, 'forbidden') ? showErrorToast(messages.cannotSuspend) : showSaveError(),
  });
  return (
    <ReasonSheet
      title={messages.suspend(reader.nickname)}
      introduction={messages.suspendIntro}
      submitLabel={messages.confirmSuspend}
      isSubmitting={suspend.isPending}
      onSubmit={(reason) => suspend.mutate({ userId: reader.id, reason })}
      onClose={onClose}
    />
  );
}
