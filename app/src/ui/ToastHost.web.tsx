import { Toaster } from 'burnt/web';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { isAnySheetOpen } from './openSheets';
import { useTheme } from './theme';
import { useIsWideWindow } from './useIsWideWindow';

/** Over the backdrop, clear of the sheet's buttons. A change of `position` would restart toasts. */
const ABOVE_SHEET_OFFSET = 'calc(100dvh - 64px - env(safe-area-inset-top))';

export const ToastHost = observer(function ToastHost(): ReactElement {
  const { colors, radius, spacing, layout, fontFamily } = useTheme();
  const isWide = useIsWideWindow();
  const isSheetOpen = isAnySheetOpen();
  const offset = {
    bottom: isSheetOpen
      ? ABOVE_SHEET_OFFSET
      : `calc(${layout.toastBottomOffset}px + env(safe-area-inset-bottom))`,
  };
  const toastStyle = {
    insetInline: 0,
    width: 'fit-content',
    maxWidth: `calc(100vw - ${2 * spacing.lg}px)`,
    marginInline: 'auto',
    padding: `${spacing.md}px ${spacing.lg}px`,
    gap: spacing.sm,
    // Sets it apart from a cover or a photo of the same shade.
    border: `1px solid ${colors.background}`,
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
      style={{ marginLeft: isWide && !isSheetOpen ? layout.sideRailWidth / 2 : 0 }}
      toastOptions={{ style: toastStyle }}
    />,
    document.body,
  );
});
