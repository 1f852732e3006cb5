import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { formatNumber } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { messages } from './messages';

/** The width of the previous tab that stays visible, to show that the tabs scroll. */
const SCROLL_MARGIN = 40;

interface StatusTabsProps {
  value: EntryStatus;
  onChange: (status: EntryStatus) => void;
  entriesByStatus: Record<EntryStatus, readonly unknown[]>;
}

/** With large text the tabs scroll, because a second line would leave the list too little height. */
export function StatusTabs({ value, onChange, entriesByStatus }: StatusTabsProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByStatus, setOffsetsByStatus] = useState<Partial<Record<EntryStatus, number>>>({});
  const scrollOffset = Math.max(0, (offsetsByStatus[value] ?? 0) - SCROLL_MARGIN);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      <Row role="tablist" aria-label={messages.status} align="stretch" style={styles.tabs}>
        {ENTRY_STATUSES.map((status) => {
          const isSelected = status === value;
          const color = isSelected ? 'action' : 'muted';
          const entryCount = entriesByStatus[status].length;
          return (
            <Touchable
              key={status}
              role="tab"
              aria-selected={isSelected}
              aria-label={messages.statusWithCount(messages.statuses[status], entryCount)}
              onPress={() => onChange(status)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByStatus((offsets) => ({ ...offsets, [status]: layout.x }))
              }
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="title" color={color}>
                {formatNumber(entryCount)}
              </Text>
              <Text variant="captionStrong" color={color} align="center">
                {messages.statuses[status]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: 0 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    outlineOffset: -2,
    borderBottomWidth: 2,
    borderBottomColor: colors.line,
  },
  selectedTab: { borderBottomColor: colors.action },
}));
