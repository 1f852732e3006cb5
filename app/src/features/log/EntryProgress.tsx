import { getProgressPercent } from '@reading-habit/core/log/rules';
import { listMarkerPercents } from '@reading-habit/core/thoughts/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { DetailLine } from '../../ui/DetailLine';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useDaysLeftText } from '../pace/useDaysLeftText';
import { useThoughtSummary } from '../thoughts/useThoughtSummary';
import type { EntryViewProps } from './entryProps';
import { formatPosition } from './logText';
import { messages } from './messages';

interface EntryProgressProps extends EntryViewProps {
  /** Marks where readers left thoughts, at the cost of one request for the book. */
  showThoughts?: boolean;
}

/** The progress bar, over "Page 151 of 280 · 6 days left" and "53%". */
export const EntryProgress = observer(function EntryProgress({
  entry,
  book,
  showThoughts = false,
}: EntryProgressProps): ReactElement {
  const positionText = formatPosition({ entry, book });
  const percent = getProgressPercent(entry);
  const daysLeftText = useDaysLeftText({ entry, book });
  const summary = useThoughtSummary(book.id, showThoughts);
  const markers = showThoughts && summary ? listMarkerPercents(summary.counts) : [];
  return (
    <Column gap="xs">
      <ProgressBar percent={percent} markers={markers} label={messages.progressOf(book.title)} />
      <Row>
        <Column grow>
          {positionText !== null && <DetailLine details={[positionText, daysLeftText]} />}
        </Column>
        <Text variant="label">{messages.percentValue(percent)}</Text>
      </Row>
    </Column>
  );
});
