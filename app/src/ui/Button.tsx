import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useGrowStyle } from './useGrowStyle';

const GROW_MIN_WIDTH = 120;
const LABEL_COLORS = {
  primary: 'onAction',
  quiet: 'action',
  danger: 'danger',
  text: 'action',
  muted: 'muted',
} as const;

/** What a component needs to render a button on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export interface ButtonProps extends ButtonAction, Omit<TouchableProps, 'children' | 'onPress'> {
  variant?: keyof typeof LABEL_COLORS;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Shares a ButtonRow's width equally with the other growing buttons. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const growStyle = useGrowStyle(GROW_MIN_WIDTH);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], grow && [growStyle, styles.grow], style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="label" color={color} align="center" numberOfLines={3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.action },
  quiet: { backgroundColor: colors.actionQuiet },
  danger: { backgroundColor: colors.dangerQuiet },
  text: { minHeight: layout.touchTarget, paddingHorizontal: spacing.sm },
  muted: { minHeight: layout.touchTarget, paddingHorizontal: spacing.sm },
  grow: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, minWidth: 0 },
}));
