import { useState, type ReactElement } from 'react';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useTheme } from './theme';

/** Without a maximum, browsers accept six-digit years. */
const LATEST_DATE = '9999-12-31';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  maxDate = LATEST_DATE,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  const { colors, scheme, spacing, radius, fontFamily } = useTheme();
  // The browser reports a partly typed value as '', which is never passed to `onChange`.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={isIncomplete ? '' : (value ?? '')}
      {...(mode === 'date' && { min: minDate, max: maxDate })}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsIncomplete(false)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        paddingInline: spacing.md,
        border: `1px solid ${isInvalid ? colors.danger : colors.outline}`,
        borderRadius: radius.md,
        outlineColor: colors.action,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fontFamily.sans}`,
      }}
    />
  );
}
