import type { Page } from '@playwright/test';
import type { TestServer } from '../support/testServer';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
}

/** Completes the open sign-in screen with the code that the server mails. */
export async function signIn(page: Page, server: TestServer, email: string) {
  await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(server.smtp.getLatestCode(email));
}

export async function setUpProfile(page: Page, nickname: string) {
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await page.getByRole('button', { name: 'Continue' }).click();
}
