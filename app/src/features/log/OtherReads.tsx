import type { LogEntry } from '@reading-habit/core/log/rows';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { StarRating } from '../../ui/StarRating';
import { formatEntryDates } from './logText';
import { messages } from './messages';
import { openEntry } from './navigation';

export function OtherReads({ entries }: { entries: LogEntry[] }): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={messages.otherReads} />
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={messages.statuses[entry.status]}
          subtitle={formatEntryDates(entry)}
          trailing={entry.rating !== null && <StarRating value={entry.rating} />}
          onPress={() => openEntry(entry.id)}
        />
      ))}
    </Column>
  );
}
