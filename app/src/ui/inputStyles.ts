import { createStyles } from './theme';

export const useInputStyles = createStyles(({ colors, spacing, radius, fontFamily }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.action,
    backgroundColor: colors.card,
  },
  // Mobile Safari zooms in on an input whose text is smaller than 16 px.
  text: { fontFamily: fontFamily.sans, fontSize: 16, color: colors.text },
  multiline: {
    minHeight: 112,
    fontFamily: fontFamily.serif,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
