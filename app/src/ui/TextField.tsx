import { countCharacters } from '@reading-habit/core/schemas';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { formatNumber } from './format';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';
import { useTheme } from './theme';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a counter of graphemes. Unlike `maxLength`, it never truncates the text. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  maxCharacters,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const counter = maxCharacters !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={maxCharacters} />
  );
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.action}
        keyboardAppearance={scheme}
        style={[
          styles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(text);
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'muted'}>
      {`${formatNumber(count)}/${formatNumber(limit)}`}
    </Text>
  );
}
