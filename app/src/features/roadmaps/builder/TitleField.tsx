import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { Field } from '../../../ui/Field';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { MAX_FONT_SCALES, Text } from '../../../ui/Text';
import { createStyles, useTheme } from '../../../ui/theme';
import { typography } from '../../../ui/tokens';
import { messages } from '../messages';

const ICON_SIZE = 18;

/** The roadmap's name, edited in place as the screen's headline. */
export function TitleField({ control }: { control: Control<{ title: string }> }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name: 'title' });
  const label = messages.builder.titleLabel;
  return (
    <Field hideLabel label={label} error={fieldState.error?.message}>
      <Row>
        {/* Sizes the row, because a multiline input does not grow with its text in a browser. */}
        <Text aria-hidden variant="display" style={styles.sizer}>
          {field.value || label}
        </Text>
        <Icon icon={Pencil} size={ICON_SIZE} color="muted" />
        <TextInput
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(text.replaceAll('\n', ' '))}
          onBlur={field.onBlur}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          placeholder={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.action}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.display}
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  sizer: { flex: 1, paddingVertical: spacing.xs, opacity: 0 },
  input: {
    ...typography.display,
    paddingVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: ICON_SIZE + 2 * spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.sm,
    outlineColor: colors.action,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
