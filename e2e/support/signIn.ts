import type { Page } from 'playwright-core';

export const PASSWORD = 'sample password';

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.locator('input').first().fill(email);
  const passwordField = page.locator('input[type=password]');
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
}
