import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../services/hooks';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { useIsWideWindow } from '../ui/useIsWideWindow';
import { messages } from './messages';
import { TabButton } from './TabButton';
import { HOME_TAB_NAME, TABS_ROUTE_NAME } from './tabs';
import { useVisibleTabs } from './useVisibleTabs';

/** Both belong to the root stack. */
interface SideRailProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

/** The root stack's layout. In a wide window, the tabs stay beside every screen. */
export function SideRailLayout({
  state,
  navigation,
  children,
}: SideRailProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  return (
    <View style={styles.layout}>
      {isWide && <SideRail state={state} navigation={navigation} />}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

function SideRail({ state, navigation }: SideRailProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const tabs = useVisibleTabs();
  // Profile set-up cannot be left for a tab.
  if (account?.nickname === null) return null;

  // Undefined when a link opened a screen with no tab under it.
  const tabsRoute = state.routes.find((route) => route.name === TABS_ROUTE_NAME);
  const selectedName = tabsRoute && (getFocusedRouteNameFromRoute(tabsRoute) ?? HOME_TAB_NAME);

  function selectTab(name: string): void {
    // A tab's params hold its state, such as the search query.
    const params = tabsRoute?.state?.routes.find((route) => route.name === name)?.params;
    navigation.dispatch(StackActions.popTo(TABS_ROUTE_NAME, { screen: name, params }));
  }

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: insets.top }]}>
      <ScrollView alwaysBounceVertical={false}>
        <Text variant="title" style={styles.appName}>
          {messages.appName}
        </Text>
        <View role="tablist" aria-label={messages.tabBar} style={styles.tabs}>
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={tab.name === selectedName}
              style={[styles.tab, tab.name === selectedName && styles.selectedTab]}
              onPress={() => selectTab(tab.name)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  rail: {
    width: layout.sideRailWidth,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  appName: { padding: spacing.xl },
  tabs: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  selectedTab: { backgroundColor: colors.actionQuiet },
}));
