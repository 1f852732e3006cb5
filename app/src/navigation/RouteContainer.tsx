import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * In the browser an unfocused route stays in the page, where the Tab key would still reach it.
 * `visibility` hides the route and keeps its layout and scroll position.
 */
export function RouteContainer({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[styles.container, !isFocused && styles.unfocused]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  unfocused: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
