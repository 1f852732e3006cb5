import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, toneColors, type Tone } from './tokens';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status label. For a pressable one, use Chip. */
export function Tag({ label, tone = 'action', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  // The outer Row stops a parent column from stretching the tag.
  return (
    <Row>
      <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={14} color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 2, borderRadius: radius.full },
  label: { flexShrink: 1, fontSize: 12 },
});
