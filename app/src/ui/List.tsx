import { FlashList, type FlashListRef } from '@shopify/flash-list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from './Banner';
import { ContentTitleContext } from './contentTitle';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SCROLL_REGION_PROPS } from './keyboardAccess';
import { ListCell } from './ListCell';
import { messages } from './messages';
import { SideMarginContext } from './sideMargin';
import { SkeletonRows } from './Skeleton';
import { useTheme } from './theme';
import { spacing, type SpacingName } from './tokens';
import { useRefreshControl } from './useRefreshControl';

interface ListStateProps {
  /** Shown when the list has loaded and has no items. */
  empty: EmptyStateProps;
  /** The first page is loading. */
  isLoading?: boolean;
  /** Replaces the default skeleton rows. */
  skeleton?: ReactElement;
  isError?: boolean;
  errorMessage?: string;
  onRetry?: () => void;
  isOffline?: boolean;
  offlineMessage?: string;
}

export interface ListProps<Item> extends ListStateProps {
  items: readonly Item[];
  /** Rows are recycled: a row that holds state must reset it when its item changes. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** Lets rows of different layouts be recycled separately. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the list and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  gap?: SpacingName | 'none';
  columnCount?: number;
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  onLoadMore?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * The virtualised list, for a `<Screen scroll={false}>`. With no items it shows the offline,
 * loading, error or empty state; with items, an error or a lost connection is a banner.
 */
export function List<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  header,
  footer,
  gap = 'md',
  columnCount = 1,
  onRefresh,
  hasMore,
  isLoadingMore,
  onLoadMore,
  ref,
  ...state
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const contentTitle = useContext(ContentTitleContext);
  const sideMargin = useContext(SideMarginContext);
  const [isPastFirstItem, setIsPastFirstItem] = useState(false);
  const hasItems = items.length > 0;
  const canLoadMore = hasMore && !isLoadingMore && !state.isError && !state.isOffline;
  const cellStyle = [styles.cell, { paddingBottom: gap === 'none' ? 0 : spacing[gap] }];

  return (
    <View style={{ flex: 1, marginHorizontal: -sideMargin }}>
      <FlashList
        ref={ref}
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        numColumns={columnCount}
        renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <>
            {header && <View style={[styles.cell, styles.header]}>{header}</View>}
            {hasItems && state.isOffline && (
              <View style={[styles.cell, styles.header]}>
                <Banner icon={WifiOff} message={state.offlineMessage ?? messages.offlineTitle} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <ListState {...state} />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.cell, styles.footer]}>
            {isLoadingMore && (
              <ActivityIndicator aria-label={messages.loading} color={colors.action} />
            )}
            {hasItems && state.isError && !state.isOffline && (
              <Banner
                tone="danger"
                message={state.errorMessage ?? messages.loadMoreError}
                action={state.onRetry && { label: messages.retry, onPress: state.onRetry }}
              />
            )}
            {footer}
          </View>
        }
        onScroll={contentTitle?.onScroll}
        onEndReached={canLoadMore ? () => onLoadMore?.() : undefined}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // A reader at the top sees new items arrive; one further down keeps their position.
        maintainVisibleContentPosition={{ disabled: !isPastFirstItem }}
        onViewableItemsChanged={({ viewableItems }) =>
          setIsPastFirstItem((viewableItems[0]?.index ?? 0) > 0)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: sideMargin - CELL_PADDING }}
        {...SCROLL_REGION_PROPS}
      />
    </View>
  );
}

function ListState(props: ListStateProps): ReactElement {
  if (props.isOffline)
    return <ErrorState offline title={props.offlineMessage} onRetry={props.onRetry} />;
  if (props.isLoading) return props.skeleton ?? <SkeletonRows />;
  if (props.isError) return <ErrorState message={props.errorMessage} onRetry={props.onRetry} />;
  return <EmptyState {...props.empty} />;
}

/** Half the gap between columns. */
const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingBottom: spacing.xl },
});
