import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../ui/theme';
import { useIsWideWindow } from '../ui/useIsWideWindow';
import { messages } from './messages';
import { LABEL_MAX_FONT_SCALE, TabButton } from './TabButton';
import type { TabDefinition } from './tabs';

/** When each tab has less width than this, only the selected one shows its label. */
const LABELLED_TAB_MIN_WIDTH = 60;
/** With less width than this for each, tabs are sized by their labels rather than equally. */
const EQUAL_TAB_MIN_WIDTH = 72;

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
}

/** The tabs of a narrow window. A wide one has the SideRail instead. */
export function TabBar({ state, navigation, insets, tabs }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (useIsWideWindow()) return null;

  const tabWidth = width / tabs.length / Math.min(fontScale, LABEL_MAX_FONT_SCALE);
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Screens that call expo-router's useScrollToTop listen for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={messages.tabBar} style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            showLabel={tab.name === selectedName || tabWidth >= LABELLED_TAB_MIN_WIDTH}
            style={[styles.tab, tabWidth >= EQUAL_TAB_MIN_WIDTH && styles.equalWidth]}
            labelStyle={styles.label}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, layout }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', height: layout.tabBarHeight, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: layout.touchTarget,
    outlineOffset: -2,
  },
  equalWidth: { flexBasis: 0 },
  label: { fontSize: 11, lineHeight: 14 },
}));
