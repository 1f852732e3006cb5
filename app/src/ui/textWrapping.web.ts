import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;

const styles = StyleSheet.create({
  default: { maxWidth: '100%' },
  // Not for every script, because Chinese and Japanese have no spaces to break at.
  hangul: { maxWidth: '100%', wordBreak: 'keep-all' } as TextStyle,
});

/** Breaks a word that is wider than its container, and Korean between words. */
export function getWrappingStyle(text: ReactNode): TextStyle | undefined {
  return typeof text === 'string' && HANGUL_PATTERN.test(text) ? styles.hangul : styles.default;
}
