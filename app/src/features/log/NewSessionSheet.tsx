import {
  getAdvancedPage,
  getPageCount,
  isPageCoveredBySessions,
} from '@reading-habit/core/log/rules';
import { useState, type ReactElement } from 'react';
import { Checkbox } from '../../ui/Checkbox';
import type { SessionFields } from './edits/SessionEdits';
import type { EntrySheetProps } from './entryProps';
import { messages } from './messages';
import { SessionSheet } from './SessionSheet';
import { useFinishActions } from './useFinishActions';

/** Adds a session, and offers to advance the entry by its pages. */
export function NewSessionSheet({ logStore, entry, book, onClose }: EntrySheetProps): ReactElement {
  const { acknowledgeProgress } = useFinishActions({ logStore, entry, book });
  // A page that was saved on its own may already include this session's pages.
  const [shouldAdvance, setShouldAdvance] = useState(() =>
    isPageCoveredBySessions(entry.currentPage, logStore.listSessions(entry.id)),
  );
  const pageCount = getPageCount(entry, book);

  function saveSession(fields: SessionFields): Promise<string> {
    const page = shouldAdvance ? getAdvancedPage(entry, fields.pagesRead, pageCount) : null;
    return logStore.addSession(entry.id, fields, page === null ? undefined : { page });
  }

  function renderAdvanceOption(pagesRead: number): ReactElement | null {
    const page = getAdvancedPage(entry, pagesRead, pageCount);
    if (page === null) return null;
    return (
      <Checkbox
        label={messages.advanceToPage(page)}
        value={shouldAdvance}
        onChange={setShouldAdvance}
      />
    );
  }

  return (
    <SessionSheet
      logStore={logStore}
      renderPagesOption={renderAdvanceOption}
      onSave={saveSession}
      onSaved={() => acknowledgeProgress(messages.sessionSaved)}
      onClose={onClose}
    />
  );
}
