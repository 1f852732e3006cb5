import { hasErrorCode } from '@reading-habit/core/errors';
import { showSaveError } from '../../services/useApiMutation';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';

export function showCreateError(error: Error): void {
  if (hasErrorCode(error, 'limit_exceeded')) showErrorToast(messages.errors.tooManyRoadmaps);
  else showSaveError();
}

export function showAddStepError(error: Error): void {
  if (hasErrorCode(error, 'duplicate_book')) showErrorToast(messages.errors.duplicateBook);
  else if (hasErrorCode(error, 'limit_exceeded')) showErrorToast(messages.errors.tooManySteps);
  else showSaveError();
}
