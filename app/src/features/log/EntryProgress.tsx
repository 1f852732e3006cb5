import { getPageCount, getProgressPercent } from '@reading-habit/core/log/rules';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { EntryViewProps } from './entryProps';
import { messages } from './messages';

/** The progress bar, over "Page 151 of 280" and "53%". */
export function EntryProgress({ entry, book }: EntryViewProps): ReactElement {
  const pageCount = getPageCount(entry, book);
  const percent = getProgressPercent(entry);
  return (
    <Column gap="xs">
      <ProgressBar percent={percent} label={messages.progressOf(book.title)} />
      <Row>
        <Column grow>
          {pageCount !== null && (
            <Text variant="caption" color="muted">
              {messages.pageOf(entry.currentPage, pageCount)}
            </Text>
          )}
        </Column>
        <Text variant="label">{messages.percentValue(percent)}</Text>
      </Row>
    </Column>
  );
}
