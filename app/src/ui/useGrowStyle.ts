import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * Returns the style of an item that shares a `<Row wrap>` equally with its siblings. It moves to
 * the next line when its share is less than `minWidth` times the system's font scale.
 */
export function useGrowStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
