import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from './theme';

export function ToastHost(): ReactElement {
  const { colors, radius, spacing, fontFamily } = useTheme();
  const style = {
    gap: spacing.sm,
    border: 'none',
    borderRadius: radius.md,
    background: colors.text,
    color: colors.background,
    fontFamily: fontFamily.sans,
    fontSize: 14,
    // A toast has no action, so it must not block the header's buttons under it.
    pointerEvents: 'none',
  } as const;
  // Sheets are children of the body, so a toast inside the app's root would be under them.
  return createPortal(<Toaster position="top-center" toastOptions={{ style }} />, document.body);
}
