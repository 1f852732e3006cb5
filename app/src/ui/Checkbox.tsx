import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} size={16} color="onAction" />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
    borderRadius: radius.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
