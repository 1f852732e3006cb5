import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  }
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
