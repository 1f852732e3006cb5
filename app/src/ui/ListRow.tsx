import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A setting's current value, shown at the row's end. */
  value?: string;
  icon?: LucideIcon;
  /** An Avatar or a BookCover. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  destructive?: boolean;
  showChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
  showChevron = Boolean(onPress) && !trailing && !destructive,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'action'} />}
      {leading}
      <Column grow>
        <Text variant="label" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {showChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
  },
  value: { maxWidth: '50%' },
});
