import type { ApiOutput } from '@reading-habit/core/client';
import { hasErrorCode } from '@reading-habit/core/errors';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { showErrorToast, showToast } from '../../ui/toast';
import { BOOK_LIST_NAMES } from '../books/useBook';
import { messages } from './messages';

const DUPLICATE_MESSAGES = {
  addCatalogueBook: messages.duplicate,
  correctCatalogueBook: messages.duplicateIsbn,
};

export function useCatalogueMutation<Name extends keyof typeof DUPLICATE_MESSAGES>(
  name: Name,
  onSaved: (book: ApiOutput<Name>) => void,
): ReturnType<typeof useApiMutation<Name>> {
  return useApiMutation(name, {
    invalidates: ['getBook', ...BOOK_LIST_NAMES],
    onSuccess(book) {
      showToast(messages.saved);
      onSaved(book);
    },
    onError(error) {
      if (hasErrorCode(error, 'duplicate_book')) showErrorToast(DUPLICATE_MESSAGES[name]);
      else showSaveError();
    },
  });
}
