import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';
import type { ReactElement } from 'react';
import { formatNumber } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { messages } from './messages';

interface StatusTabsProps {
  value: EntryStatus;
  onChange: (status: EntryStatus) => void;
  entriesByStatus: Record<EntryStatus, readonly unknown[]>;
}

export function StatusTabs({ value, onChange, entriesByStatus }: StatusTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap role="tablist" aria-label={messages.status} align="stretch" style={styles.tabs}>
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
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  tabs: { gap: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.line,
  },
  selectedTab: { borderBottomColor: colors.action },
}));
