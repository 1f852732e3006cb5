import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { medalColors } from '../../ui/tokens';
import { BadgeMedal } from './BadgeMedal';
import type { Celebration } from './celebration';
import { messages } from './messages';
import { Sparks } from './Sparks';

function formatDetails({ points, newLevel, badgeCodes }: Celebration): string[] {
  const details: string[] = [];
  if (points > 0) details.push(messages.celebration.points(points));
  if (newLevel) details.push(messages.celebration.level(newLevel));
  for (const code of badgeCodes)
    details.push(messages.celebration.badge(messages.badges[code].name));
  return details;
}

/** Reanimated skips its entering animation when the system asks for reduced motion. */
export function CelebrationCard({ celebration }: { celebration: Celebration }): ReactElement {
  const styles = useStyles();
  const { mainReason, badgeCodes } = celebration;
  const [badgeCode] = badgeCodes;
  const title = mainReason
    ? messages.celebration.reasons[mainReason]
    : messages.celebration.badgeTitle;
  const details = formatDetails(celebration);

  const announcement = [title, ...details].join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Animated.View entering={FadeInDown} style={styles.card}>
      <View style={styles.picture}>
        <Sparks />
        {badgeCode ? (
          <BadgeMedal code={badgeCode} size={64} />
        ) : (
          <View style={styles.iconCircle}>
            <Icon icon={Sparkles} color="accent" />
          </View>
        )}
      </View>
      <Column style={styles.text}>
        <Text variant="heading">{title}</Text>
        {details.map((detail, index) => (
          <Text
            key={detail}
            variant={index === 0 ? 'label' : 'caption'}
            color={index === 0 ? 'accent' : 'text'}
          >
            {detail}
          </Text>
        ))}
      </Column>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: medalColors.ring,
    backgroundColor: colors.card,
    boxShadow: `0 12px 32px -8px ${colors.scrim}`,
  },
  picture: { alignItems: 'center', justifyContent: 'center' },
  iconCircle: {
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accentQuiet,
  },
  text: { flexShrink: 1 },
}));
