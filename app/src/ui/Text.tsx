import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading for screen readers. Level 1 is the screen's title. */
  headingLevel?: 1 | 2 | 3;
}

const variantStyles = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
