import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from './tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the parent's remaining space, which also lets long text wrap inside a Row. */
  grow?: boolean;
}

export function Column({ gap, align, grow, style, ...props }: ColumnProps): ReactElement {
  const columnStyle: ViewStyle = { gap: gap && spacing[gap], alignItems: align };
  return <View style={[columnStyle, grow && { flex: 1 }, style]} {...props} />;
}
