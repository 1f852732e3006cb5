import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { layout, radius, spacing, type ColorName } from './tokens';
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
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon icon={icon} size={size} color={color} filled={filled} />
      {showBadge && <Dot inset={spacing.sm} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
