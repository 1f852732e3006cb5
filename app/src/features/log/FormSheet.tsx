import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useConfirmDiscard } from '../../ui/discardGuard';
import { Sheet } from '../../ui/Sheet';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting?: boolean;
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
  const confirmDiscard = useConfirmDiscard();
  async function requestClose(): Promise<void> {
    if (await confirmDiscard(isDirty)) onClose();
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
