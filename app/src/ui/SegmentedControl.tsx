import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../device/haptics';
import { Text } from './Text';
import { createStyles } from './theme';
import { strongFont } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` chooses a value in a form. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text align="center" style={[styles.label, isSelected && styles.selectedLabel]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.line,
  },
  // The inset is a border, not the track's padding, so that it is part of the touch target.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 72,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.line,
  },
  selected: { backgroundColor: colors.card },
  label: { fontSize: 14 },
  selectedLabel: strongFont.sans,
}));
