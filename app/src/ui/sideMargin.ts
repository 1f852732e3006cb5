import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout, spacing } from './tokens';
import { useIsWideWindow } from './useIsWideWindow';

/**
 * The distance from the content's side to the edge of its Screen or Sheet. A scroll view extends
 * over it, so that its indicator is at the edge and it also scrolls from beside the content.
 */
export const SideMarginContext = createContext<number>(spacing.lg);

export function useScreenSideMargin(): number {
  const { width } = useWindowDimensions();
  const screenWidth = useIsWideWindow() ? width - layout.sideRailWidth : width;
  return spacing.lg + Math.max(0, Math.floor((screenWidth - layout.contentMaxWidth) / 2));
}
