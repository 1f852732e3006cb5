import type { BadgeCode } from '@reading-habit/core/rewards/rules';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { medalColors, radius, spacing } from '../../ui/tokens';

const GLYPHS: Record<BadgeCode, LucideIcon> = {
  firstBook: BookOpen,
  streak7: Flame,
  firstRoadmap: Route,
  challenge30: CalendarCheck,
  challenge90: Trophy,
  tenBooks: LibraryBig,
};

const GLYPH_SCALE = 0.38;
const DOTTED_RING_RADIUS = 22.5;
const DOT_SPACING = (2 * Math.PI * DOTTED_RING_RADIUS) / 40;

export interface BadgeMedalProps {
  code: BadgeCode;
  isLocked?: boolean;
  size?: number;
}

/** A badge's picture. It is decorative: `Badge` adds the visible and accessible name. */
export function BadgeMedal({ code, isLocked, size = 60 }: BadgeMedalProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = GLYPHS[code];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-32 -32 64 64" fill="none">
        <Circle r={27} fill={isLocked ? colors.line : medalColors.disc} />
        {!isLocked && (
          <>
            <Circle r={30.5} stroke={medalColors.ring} strokeWidth={2} />
            <Circle
              r={DOTTED_RING_RADIUS}
              stroke={medalColors.ring}
              strokeLinecap="round"
              strokeDasharray={[0.1, DOT_SPACING - 0.1]}
            />
          </>
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.glyph]}>
        <Glyph size={size * GLYPH_SCALE} color={isLocked ? colors.muted : medalColors.glyph} />
      </View>
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.card }]}>
          <Lock size={14} color={colors.muted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center' },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
});
