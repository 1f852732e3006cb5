import type { LogFilter } from '@reading-habit/core/records/query';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';
import { FilterSheet } from './FilterSheet';
import type { LogPreferences, LogPreferenceStore } from './LogPreferenceStore';
import { messages } from './messages';
import type { LogQuery } from './useLogQuery';

interface LogToolbarProps {
  logStore: LogStore;
  preferenceStore: LogPreferenceStore;
  query: LogQuery;
}

export const LogToolbar = observer(function LogToolbar({
  logStore,
  preferenceStore,
  query,
}: LogToolbarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { layout, sort } = preferenceStore.preferences;
  const isList = layout === 'list';
  const savePreferences = (changes: Partial<LogPreferences>): unknown =>
    saveEdit(() => preferenceStore.savePreferences(changes));

  return (
    <Column>
      <Row style={styles.toolbar}>
        <Column grow style={styles.search}>
          <SearchField
            label={messages.search}
            placeholder={messages.searchPlaceholder}
            value={query.searchText}
            onChangeText={query.setSearchText}
          />
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          label={messages.sortAndFilter}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon={isList ? LayoutGrid : List}
          label={isList ? messages.showCovers : messages.showList}
          onPress={() => savePreferences({ layout: isList ? 'covers' : 'list' })}
        />
      </Row>
      <FilterChips query={query} />
      {isSheetOpen && (
        <FilterSheet
          entries={logStore.entries}
          query={query}
          sort={sort}
          onSortChange={(option) => savePreferences({ sort: option })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
});

/** One chip for each filter in force, which removes it. */
function FilterChips({ query: { filter, updateFilter } }: { query: LogQuery }): ReactElement {
  const labelsByField: Record<keyof LogFilter, string | undefined> = {
    format: filter.format && messages.formats[filter.format],
    minRating: filter.minRating ? messages.minRating(filter.minRating) : undefined,
    finishYear: filter.finishYear?.toString(),
    tag: filter.tag,
  };
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {Object.entries(labelsByField).map(([field, label]) =>
        label ? (
          <Chip
            key={field}
            icon={X}
            label={label}
            aria-label={messages.removeFilter(label)}
            onPress={() => updateFilter({ [field]: undefined })}
          />
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 0, marginRight: -spacing.sm },
  search: { marginRight: spacing.xs },
});
