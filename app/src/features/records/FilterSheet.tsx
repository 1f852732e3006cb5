import type { LogEntry } from '@reading-habit/core/log/rows';
import { BOOK_FORMATS } from '@reading-habit/core/records/fields';
import { LOG_SORTS, type LogSort } from '@reading-habit/core/records/query';
import { listYears } from '@reading-habit/core/statistics/periods';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Sheet } from '../../ui/Sheet';
import { messages } from './messages';
import { listTags, MAX_TAG_CHIPS } from './tags';
import type { LogQuery } from './useLogQuery';

const MIN_RATING_OPTIONS = [5, 4, 3];

interface FilterSheetProps {
  /** The whole log, from which the tags and years are offered. */
  entries: readonly LogEntry[];
  query: LogQuery;
  sort: LogSort;
  onSortChange: (sort: LogSort) => void;
  onClose: () => void;
}

/** Each choice applies at once. */
export function FilterSheet({
  entries,
  query,
  sort,
  onSortChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { filter, updateFilter } = query;
  const tags = useMemo(() => listTags(entries).slice(0, MAX_TAG_CHIPS), [entries]);
  const years = useMemo(() => listYears(entries.map((entry) => entry.finishedAt)), [entries]);
  return (
    <Sheet
      visible
      title={messages.sortAndFilter}
      onClose={onClose}
      footer={<Button label={messages.showBooks(query.matchCount)} onPress={onClose} />}
    >
      <ChipGroup
        label={messages.sortBy}
        options={LOG_SORTS}
        getLabel={(option) => messages.sorts[option]}
        value={sort}
        onChange={(option) => onSortChange(option ?? sort)}
      />
      <ChipGroup
        label={messages.format}
        options={BOOK_FORMATS}
        getLabel={(format) => messages.formats[format]}
        value={filter.format}
        onChange={(format) => updateFilter({ format })}
      />
      <ChipGroup
        label={messages.rating}
        options={MIN_RATING_OPTIONS}
        getLabel={messages.minRating}
        value={filter.minRating}
        onChange={(minRating) => updateFilter({ minRating })}
      />
      <ChipGroup
        label={messages.finishYear}
        options={years}
        getLabel={String}
        value={filter.finishYear}
        onChange={(finishYear) => updateFilter({ finishYear })}
      />
      <ChipGroup
        label={messages.tag}
        options={tags}
        getLabel={String}
        value={filter.tag}
        onChange={(tag) => updateFilter({ tag })}
      />
    </Sheet>
  );
}
