import type { ComponentProps, ReactElement } from 'react';
import { SearchField } from '../../ui/SearchField';
import { messages } from './messages';

export function BookSearchField(
  props: Omit<ComponentProps<typeof SearchField>, 'label'>,
): ReactElement {
  return (
    <SearchField label={messages.fieldLabel} placeholder={messages.fieldPlaceholder} {...props} />
  );
}
