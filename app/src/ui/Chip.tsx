import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends ButtonAction, Omit<TouchableProps, 'children' | 'onPress' | 'style'> {
  /** Makes the chip a checkbox. Add `role="radio"` where only one chip can be selected. */
  selected?: boolean;
  /** Shares a row's width with the other growing chips, for labels of a few letters. */
  grow?: boolean;
}

export function Chip({ label, icon, selected, grow, onPress, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onAction' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.growingTarget]}
      {...props}
    >
      <View style={[styles.chip, grow && styles.growingChip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  growingTarget: { flexGrow: 1, paddingHorizontal: 2 },
  growingChip: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
