import { router, type Href } from 'expo-router';

/** Shows a tab from any screen. */
export function openTab(href: Href): void {
  // `dismissTo` does nothing on another tab. `navigate` alone, from a screen above the tabs, would
  // push a second tab navigator.
  router.dismissTo(href);
  router.navigate(href);
}
