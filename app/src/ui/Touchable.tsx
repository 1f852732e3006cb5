import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { getSpaceKeyProps } from './keyboardAccess';
import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with pressed, hover and focus feedback. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...getSpaceKeyProps(role)}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The browser draws the outline, on keyboard focus only.
  focusRing: { outlineColor: colors.action, outlineOffset: 2 },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
}));
