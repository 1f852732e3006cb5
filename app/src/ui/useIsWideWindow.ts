import { useWindowDimensions } from 'react-native';
import { layout } from './tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
