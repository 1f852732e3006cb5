import type { LogEntry } from '@reading-habit/core/log/rows';
import { sortReadsBy } from '@reading-habit/core/records/query';
import type { Read } from '@reading-habit/core/records/rules';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { List, type ListProps } from '../../ui/List';
import { spacing } from '../../ui/tokens';
import { EntryCard } from '../log/EntryCard';
import type { LogStore } from '../log/LogStore';
import { CoverTile } from './CoverTile';
import type { LogPreferences } from './LogPreferenceStore';

const MIN_COVER_WIDTH = 84;
const COLUMN_GAP = spacing.md;

interface EntryListProps extends LogPreferences, Pick<ListProps<Read>, 'empty' | 'header'> {
  logStore: LogStore;
  /** Most recent first. */
  entries: readonly LogEntry[];
  /** A new value returns the list to its top. */
  scrollKey: string;
}

/** Sorts `entries`, and shows them as cards or as a wall of covers. */
export const EntryList = observer(function EntryList({
  logStore,
  entries,
  layout,
  sort,
  scrollKey,
  ...listProps
}: EntryListProps): ReactElement {
  const [width, setWidth] = useState(0);
  const reads = useMemo(
    () => computed(() => sortReadsBy(logStore.attachBooks(entries), sort)),
    [logStore, entries, sort],
  ).get();
  const isWall = layout === 'covers';
  const columnCount = isWall
    ? Math.floor((width + COLUMN_GAP) / (MIN_COVER_WIDTH + COLUMN_GAP))
    : 1;
  const coverWidth = Math.floor((width + COLUMN_GAP) / columnCount - COLUMN_GAP);

  return (
    // A screen that another one covers reports a width of 0, which must not unmount its list.
    <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {columnCount > 0 && (
        <List
          key={[scrollKey, sort, columnCount].join()}
          items={reads}
          getKey={({ entry }) => entry.id}
          renderItem={(read) =>
            isWall ? <CoverTile {...read} width={coverWidth} /> : <EntryCard {...read} />
          }
          columnCount={columnCount}
          gap={isWall ? 'sm' : 'md'}
          isLoading={logStore.isLoading}
          onRefresh={() => logStore.syncNow()}
          {...listProps}
        />
      )}
    </Column>
  );
});
