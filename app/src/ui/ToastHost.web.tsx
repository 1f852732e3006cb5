import { Toaster } from 'burnt/web';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from './theme';
import { useIsWideWindow } from './useIsWideWindow';

export function ToastHost(): ReactElement {
  const { colors, radius, spacing, layout, fontFamily } = useTheme();
  const isWide = useIsWideWindow();
  const offset = { bottom: `calc(${layout.toastBottomOffset}px + env(safe-area-inset-bottom))` };
  const toastStyle = {
    insetInline: 0,
    width: 'fit-content',
    maxWidth: `calc(100vw - ${2 * spacing.lg}px)`,
    marginInline: 'auto',
    padding: `${spacing.md}px ${spacing.lg}px`,
    gap: spacing.sm,
    border: 'none',
    borderRadius: radius.md,
    background: colors.text,
    color: colors.background,
    fontFamily: fontFamily.sans,
    fontSize: 14,
    // A toast has no action, so it must not block the controls under it.
    pointerEvents: 'none',
  } as const;

  // Sheets are children of the body, so a toast inside the app's root would be under them.
  return createPortal(
    <Toaster
      position="bottom-center"
      visibleToasts={1}
      offset={offset}
      mobileOffset={{ ...offset, left: 0, right: 0 }}
      style={{ marginLeft: isWide ? layout.sideRailWidth / 2 : 0 }}
      toastOptions={{ style: toastStyle }}
    />,
    document.body,
  );
}
