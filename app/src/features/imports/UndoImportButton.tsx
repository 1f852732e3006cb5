import { hasErrorCode } from '@reading-habit/core/errors';
import type { ReactElement } from 'react';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';

export function UndoImportButton({ importId }: { importId: string }): ReactElement {
  const confirm = useConfirm();
  const { isPending, mutate } = useApiMutation('undoImport', {
    invalidates: ['getImport', 'listImports'],
    onError: (error) =>
      hasErrorCode(error, 'import_active') ? showErrorToast(error.message) : showSaveError(),
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: messages.undoTitle,
      message: messages.undoMessage,
      confirmLabel: messages.undo,
      destructive: true,
    });
    if (isConfirmed) mutate({ importId });
  }

  return (
    <Button grow variant="danger" label={messages.undo} loading={isPending} onPress={confirmUndo} />
  );
}
