import { MAX_SEARCH_QUERY_LENGTH } from '@reading-habit/core/books/rules';
import type { ComponentProps, ReactElement } from 'react';
import { SearchField } from '../../ui/SearchField';
import { messages } from './messages';

export function BookSearchField(
  props: Omit<ComponentProps<typeof SearchField>, 'label'>,
): ReactElement {
  return (
    <SearchField
      label={messages.fieldLabel}
      placeholder={messages.fieldPlaceholder}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      {...props}
    />
  );
}
