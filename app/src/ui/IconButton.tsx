import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createStyles } from './theme';
import type { ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  filled?: boolean;
  /** Draws a dot for unread items. Put their count in `label`. */
  showBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  filled,
  showBadge,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon icon={icon} size={size} color={color} filled={filled} />
      {showBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
