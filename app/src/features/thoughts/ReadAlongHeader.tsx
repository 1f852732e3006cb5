import { DEFAULT_PAGE_SIZE } from '@reading-habit/core/limits';
import type { ThoughtSummary } from '@reading-habit/core/thoughts/contract';
import { countThoughts, listMarkerPercents } from '@reading-habit/core/thoughts/rules';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { LeaveThoughtButton } from './LeaveThoughtButton';
import { messages } from './messages';

interface ReadAlongHeaderProps {
  bookId: string;
  summary: ThoughtSummary | undefined;
  isLive: boolean;
  /** Where the list under this header starts. */
  fromPercent: number;
  onChangeFromPercent: (percent: number) => void;
}

export function ReadAlongHeader(props: ReadAlongHeaderProps): ReactElement {
  const { bookId, summary, isLive, fromPercent, onChangeFromPercent } = props;
  const { counts = [], reachedPercent = 0 } = summary ?? {};
  const totalCount = countThoughts(counts);
  const aheadCount = countThoughts(counts, { fromPercent: reachedPercent + 1 });
  const earlierCount = countThoughts(counts, { toPercent: fromPercent - 1 });
  const skipPercent = counts.findLast(({ percent }) => percent <= reachedPercent)?.percent ?? 0;
  const skippedCount = countThoughts(counts, { fromPercent, toPercent: skipPercent - 1 });

  return (
    <>
      <Row wrap>
        <Text variant="heading" headingLevel={2}>
          {totalCount > 0 ? messages.count(totalCount) : messages.sectionTitle}
        </Text>
        {isLive && <Tag icon={Radio} label={messages.live} />}
      </Row>
      {totalCount > 0 && (
        <Column gap="xs">
          <ProgressBar
            percent={reachedPercent}
            markers={listMarkerPercents(counts)}
            label={messages.progressLabel}
          />
          <Text variant="caption" color="muted">
            {messages.progress(reachedPercent, aheadCount)}
          </Text>
        </Column>
      )}
      <LeaveThoughtButton bookId={bookId} />
      {earlierCount > 0 && (
        <Button
          variant="text"
          label={messages.showEarlier(earlierCount)}
          onPress={() => onChangeFromPercent(0)}
        />
      )}
      {skippedCount > DEFAULT_PAGE_SIZE && (
        <Button
          variant="text"
          label={messages.skipAhead}
          onPress={() => onChangeFromPercent(skipPercent)}
        />
      )}
    </>
  );
}
