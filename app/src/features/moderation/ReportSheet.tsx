import { hasErrorCode } from '@reading-habit/core/errors';
import type { ReportTarget } from '@reading-habit/core/moderation/contract';
import type { ContentKind } from '@reading-habit/core/moderation/rules';
import type { ReactElement } from 'react';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { showToast } from '../../ui/toast';
import { messages } from './messages';
import { ReasonSheet } from './ReasonSheet';

interface ReportSheetProps {
  target: ReportTarget;
  kind: ContentKind;
  onClose: () => void;
}

export function ReportSheet({ target, kind, onClose }: ReportSheetProps): ReactElement {
  function closeWithToast(message: string): void {
    showToast(message);
    onClose();
  }

  const report = useApiMutation('createReport', {
    // This report may be the one that hides a post, and feeds have no live topic.
    invalidates: ['listPosts', 'listBookPosts', 'listReportedItems'],
    onSuccess: () => closeWithToast(messages.reportSent),
    onError: (error) =>
      hasErrorCode(error, 'not_found') ? closeWithToast(messages.alreadyRemoved) : showSaveError(),
  });
  return (
    <ReasonSheet
      title={messages.report(kind)}
      introduction={messages.reportIntro}
      submitLabel={messages.sendReport}
      isSubmitting={report.isPending}
      onSubmit={(reason) => report.mutate({ ...target, reason })}
      onClose={onClose}
    />
  );
}
