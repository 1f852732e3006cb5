import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playSelectionHaptic } from '../device/haptics';
import type { MenuAction } from './ActionMenu';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { messages } from './messages';
import { SideMarginContext } from './sideMargin';
import { layout, spacing } from './tokens';

/** A handle has no other gesture to tell a drag from, so even a quick movement starts one. */
const DRAG_FAIL_OFFSET = 200;

export type ScrollableRef = AnimatedRef<Animated.ScrollView>;
type MoveHandler = (fromIndex: number, toIndex: number) => void;

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Each row includes a ReorderControls. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** The enclosing ReorderScrollView, which scrolls when a row is dragged to its edge. */
  scrollableRef: ScrollableRef;
  onMove: MoveHandler;
}

export function ReorderableList<Item>({
  items,
  getKey,
  renderItem,
  scrollableRef,
  onMove,
}: ReorderableListProps<Item>): ReactElement {
  return (
    <Sortable.Grid
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      rowGap={spacing.md}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={DRAG_FAIL_OFFSET}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={0.7}
      scrollableRef={scrollableRef}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
    />
  );
}

interface ReorderScrollViewProps {
  scrollableRef: ScrollableRef;
  children: ReactNode;
}

/** The content of a `<Screen scroll={false}>` that holds a ReorderableList. */
export function ReorderScrollView({
  scrollableRef,
  children,
}: ReorderScrollViewProps): ReactElement {
  const sideMargin = useContext(SideMarginContext);
  return (
    <Animated.ScrollView
      ref={scrollableRef}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -sideMargin }}
      contentContainerStyle={[styles.content, { paddingHorizontal: sideMargin }]}
    >
      {children}
    </Animated.ScrollView>
  );
}

interface ReorderControlsProps {
  menuLabel: string;
  /** The menu includes `listMoveActions`, the alternative to dragging. */
  onOpenMenu: () => void;
}

export function ReorderControls({ menuLabel, onOpenMenu }: ReorderControlsProps): ReactElement {
  return (
    <View>
      <IconButton
        icon={Ellipsis}
        size={20}
        color="muted"
        label={menuLabel}
        aria-haspopup="dialog"
        onPress={onOpenMenu}
      />
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon icon={GripVertical} color="muted" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

export function listMoveActions(
  index: number,
  itemCount: number,
  onMove: MoveHandler,
): MenuAction[] {
  return [
    index > 0 && { label: messages.moveUp, icon: ArrowUp, onPress: () => onMove(index, index - 1) },
    index < itemCount - 1 && {
      label: messages.moveDown,
      icon: ArrowDown,
      onPress: () => onMove(index, index + 1),
    },
  ].filter((action) => action !== false);
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  handle: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
