import type { Locator, Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Screens under the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
