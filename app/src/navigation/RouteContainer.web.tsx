import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

const CONTAINER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  outline: 'none',
};

/**
 * A covered route stays in the page, where the Tab key would still reach it. `visibility` hides it
 * and keeps its layout and scroll position. The uncovered route then takes the keyboard focus.
 */
export function RouteContainer({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isFocused || hasVisibleFocus()) return;
    const target = canRestoreFocus(lastFocusedRef.current) ? lastFocusedRef : containerRef;
    target.current?.focus({ preventScroll: true });
  }, [isFocused]);

  return (
    <div
      ref={containerRef}
      tabIndex={-1}
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
      style={{ ...CONTAINER_STYLE, visibility: isFocused ? undefined : 'hidden' }}
    >
      {children}
    </div>
  );
}

/** True when the tab bar or a field with `autoFocus` has the focus. */
function hasVisibleFocus(): boolean {
  const { activeElement, body } = document;
  return activeElement !== null && activeElement !== body && isVisible(activeElement);
}

/** Excludes text fields, whose focus would open the on-screen keyboard. */
function canRestoreFocus(element: HTMLElement | null): boolean {
  return element !== null && isVisible(element) && !element.matches('input, textarea');
}

function isVisible(element: Element): boolean {
  return getComputedStyle(element).visibility === 'visible';
}
