import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, type SpacingName } from './tokens';

interface ScrollingRowProps {
  gap?: SpacingName;
  children: ReactNode;
}

/** A short row that scrolls horizontally, under the Screen's margins to the display's edges. */
export function ScrollingRow({ gap = 'sm', children }: ScrollingRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
