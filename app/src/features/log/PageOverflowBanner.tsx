import { getPageCount } from '@reading-habit/core/log/rules';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import type { EntryEditorProps } from './entryProps';
import { messages } from './messages';
import { PageCountSheet } from './PageCountSheet';

/** Offers to correct the page count while the saved page is past it. */
export function PageOverflowBanner(props: EntryEditorProps): ReactElement {
  const { entry, book } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pageCount = entry.format === 'audiobook' ? null : getPageCount(entry, book);
  return (
    <>
      {pageCount !== null && entry.currentPage > pageCount && (
        <Banner
          tone="accent"
          message={messages.pageOverflow(entry.currentPage, pageCount)}
          action={{ label: messages.editPageCount, onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && <PageCountSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
