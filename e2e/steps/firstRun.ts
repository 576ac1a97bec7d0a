import type { Page } from 'playwright-core';

/** Agrees to the privacy notice, in either language. */
export async function passFirstRun(page: Page) {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: /continue|magpatuloy/i }).click();
  await page.getByRole('tab').first().waitFor();
}
