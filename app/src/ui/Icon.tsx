import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  /** Import it by subpath: `import Flame from 'lucide-react-native/icons/flame'`. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  filled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
});
