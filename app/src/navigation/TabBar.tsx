import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { messages } from './messages';
import type { TabDefinition } from './tabs';

/** When each tab has less width than this, only the selected one shows its label. */
const LABELLED_TAB_MIN_WIDTH = 60;
/** With less width than this for each, tabs are sized by their labels rather than equally. */
const EQUAL_TAB_MIN_WIDTH = 72;
const LABEL_MAX_FONT_SCALE = 1.3;

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
  isRail: boolean;
}

export function TabBar({ state, navigation, insets, tabs, isRail }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, LABEL_MAX_FONT_SCALE);
  const tabWidth = width / tabs.length / labelScale;
  const showAllLabels = isRail || tabWidth >= LABELLED_TAB_MIN_WIDTH;

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Screens that call expo-router's useScrollToTop listen for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  }

  return (
    <View
      role="navigation"
      style={[
        isRail ? styles.rail : styles.bar,
        { paddingBottom: insets.bottom, paddingTop: isRail ? insets.top : 0 },
      ]}
    >
      {isRail && (
        <Text variant="title" style={styles.appName}>
          {messages.appName}
        </Text>
      )}
      <View
        role="tablist"
        aria-label={messages.tabBar}
        style={isRail ? styles.railTabs : styles.barTabs}
      >
        {tabs.map(({ name, title, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'action' : 'muted';
          const tabStyle = isRail
            ? [styles.railTab, isSelected && styles.selectedRailTab]
            : [styles.barTab, tabWidth >= EQUAL_TAB_MIN_WIDTH && styles.equalWidth];
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => selectTab(name)}
              style={tabStyle}
            >
              <Icon icon={icon} size={22} color={color} />
              {(showAllLabels || isSelected) && (
                <Text
                  variant={isSelected ? 'label' : 'body'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                  style={!isRail && styles.barLabel}
                >
                  {title}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  barTabs: { flexDirection: 'row', height: layout.tabBarHeight, paddingHorizontal: spacing.xs },
  barTab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: layout.touchTarget,
    outlineOffset: -2,
  },
  equalWidth: { flexBasis: 0 },
  barLabel: { fontSize: 11, lineHeight: 14 },
  rail: { width: 224, borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  appName: { padding: spacing.xl },
  railTabs: { gap: spacing.xs, paddingHorizontal: spacing.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  selectedRailTab: { backgroundColor: colors.actionQuiet },
}));
