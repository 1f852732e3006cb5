import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing, toneColors, type Tone } from './tokens';
import { useGrowStyle } from './useGrowStyle';

const MESSAGE_MIN_WIDTH = 190;

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
}

/** A notice that stays in the layout for as long as its condition holds. */
export function Banner({
  message,
  tone = 'neutral',
  icon = Info,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const growStyle = useGrowStyle(MESSAGE_MIN_WIDTH);
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row gap="md" style={[styles.content, growStyle]}>
        <Icon icon={icon} color={foreground} />
        <Text style={styles.message}>{message}</Text>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: spacing.md, borderRadius: radius.md },
  content: { paddingVertical: spacing.md },
  message: { flex: 1, minWidth: 0, fontSize: 14, lineHeight: 20 },
});
