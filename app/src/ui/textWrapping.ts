import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

/** A phone wraps text with no further style; see textWrapping.web.ts. */
export function getWrappingStyle(_text: ReactNode): TextStyle | undefined {
  return undefined;
}
