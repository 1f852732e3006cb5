import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Column } from './Column';
import { Text } from './Text';
import { useTheme } from './theme';
import { layout, lightColors, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  /** Shows the switch alone. The label remains its accessible name. */
  hideLabel?: boolean;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_COLOR = lightColors.card;
// In the browser the Switch is an input: `inert` keeps it from being a second tab stop.
const WEB_WRAPPER_PROPS = Platform.select({ web: { inert: true } });
const WEB_SWITCH_PROPS = Platform.select({ web: { activeThumbColor: THUMB_COLOR } });

/** The whole row is the control, since a switch alone is smaller than a touch target. */
export function SwitchRow({
  label,
  hideLabel,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!hideLabel && (
        <Column grow>
          <Text variant="label">{label}</Text>
          {description ? (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          ) : null}
        </Column>
      )}
      <View aria-hidden style={styles.indicator} {...WEB_WRAPPER_PROPS}>
        <Switch
          value={value}
          thumbColor={THUMB_COLOR}
          trackColor={{ false: colors.outline, true: colors.action }}
          {...WEB_SWITCH_PROPS}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: layout.touchTarget,
    minHeight: 52,
    borderRadius: radius.sm,
  },
  indicator: { pointerEvents: 'none' },
});
