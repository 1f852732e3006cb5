import { use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { ContentTitleContext } from './contentTitle';
import { getWrappingStyle } from './textWrapping';
import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to `left`, except for `prose`, which follows the direction of its script. */
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading for screen readers. Level 1 is the screen's title. */
  headingLevel?: 1 | 2 | 3;
}

/** Large type grows less than body text, as in the systems' own type scales, so that words fit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.65,
  heading: 1.8,
};

const variantStyles = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  color = 'text',
  align = variant === 'prose' ? undefined : 'left',
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const contentTitle = headingLevel === 1 ? use(ContentTitleContext) : null;
  return (
    <NativeText
      ref={contentTitle?.headingRef}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      lineBreakStrategyIOS="hangul-word"
      style={[
        variantStyles[variant],
        getWrappingStyle(props.children),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
