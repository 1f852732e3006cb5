import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Sheet } from '../../ui/Sheet';
import { messages } from './messages';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is open while mounted, and asks before it discards what was typed. */
export function FormSheet({
  title,
  submitLabel,
  isDirty,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const confirm = useConfirm();
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirm(messages.discardConfirmation))) onClose();
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  );
}
