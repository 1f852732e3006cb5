import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

/** Marks an icon that has new items. `inset` is its distance from the parent's top and right. */
export function Dot({ inset }: { inset: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, { top: inset, right: inset }]} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
