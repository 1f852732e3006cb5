import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

/** Lets the keyboard focus, and so scroll, a region of the page that contains no control. */
export const SCROLL_REGION_PROPS = Platform.select({ web: { tabIndex: 0 as const } });

const SPACE_KEY_ROLES: readonly Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** ARIA expects Space to activate SPACE_KEY_ROLES; react-native-web handles it for buttons only. */
export function getSpaceKeyProps(role: Role): object {
  return Platform.OS === 'web' && SPACE_KEY_ROLES.includes(role)
    ? { onKeyDown: clickOnSpaceKey }
    : {};
}

function clickOnSpaceKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}
