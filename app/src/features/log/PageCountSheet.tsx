import type { ReactElement } from 'react';
import type { EntrySheetProps } from './entryProps';
import { FieldSheet } from './FieldSheet';
import { pageCountFieldSchema } from './forms';
import { messages } from './messages';

export function PageCountSheet({ logStore, entry, book, onClose }: EntrySheetProps): ReactElement {
  const hint = messages.pageCountHint(book.pageCount);
  return (
    <FieldSheet
      title={messages.editPageCount}
      inputProps={{ label: messages.pageCount, hint, inputMode: 'numeric' }}
      initialText={String(entry.pageCount ?? '')}
      schema={pageCountFieldSchema}
      onSave={(pageCount) => logStore.setPageCount(entry.id, pageCount)}
      onClose={onClose}
    />
  );
}
