import { StyleSheet } from 'react-native';
import { layout, spacing } from './tokens';

export const contentStyles = StyleSheet.create({
  /** Centres a screen's content at a readable width, inside the side margins. */
  column: {
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
