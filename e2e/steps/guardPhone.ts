import type { Locator, Page } from 'playwright-core';
import { press, see } from '../support/see';

// What a guard does on the demo's simulated phone, in English, at any window size.

const NAME = 'Simulated phone';

export async function finishFirstRun(page: Page) {
  await page.getByRole('checkbox', { name: /privacy notice/ }).click();
  await press(page, 'Allow and continue');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

/** On a desk the controls are always in view; on a phone they are in a sheet. */
export async function withControls(
  page: Page,
  operate: (controls: Locator) => Promise<void>,
) {
  const panel = page.getByRole('complementary', { name: NAME });
  await panel.waitFor();
  const opener = panel.getByRole('button', { name: NAME });
  if ((await opener.count()) === 0) {
    return operate(panel);
  }
  await opener.click();
  const sheet = page.getByRole('dialog', { name: NAME });
  await operate(sheet);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await sheet.waitFor({ state: 'detached' });
}

const tap = (page: Page, role: 'button' | 'radio', name: string) =>
  withControls(page, controls =>
    controls.getByRole(role, { name, exact: true }).click(),
  );

export const goInside = (page: Page) => tap(page, 'button', 'Go inside');

/** To 120 m east of the AOR. */
export const walkOutside = (page: Page) => tap(page, 'button', 'Walk outside');

/** An accuracy ("120 m") or a biometric result ("Cancelled"). */
export const choose = (page: Page, name: string) => tap(page, 'radio', name);

/** "Airplane mode", "Mock GPS", "Location on", or a permission. */
export const setSwitch = (page: Page, name: string, on: boolean) =>
  withControls(page, controls =>
    controls.getByRole('switch', { name, exact: true }).setChecked(on),
  );

export async function passBiometricCheck(page: Page, way: 'In' | 'Out') {
  await press(page, `Clock ${way}`);
  await press(page, 'Take selfie');
  await press(page, `Confirm Clock ${way}`);
}

export async function clockIn(page: Page) {
  await passBiometricCheck(page, 'In');
  await see(page, 'You are clocked in.');
}

export async function clockOut(page: Page) {
  await passBiometricCheck(page, 'Out');
  await see(page, 'You are clocked out.');
}

export async function answerCheck(page: Page) {
  await press(page, 'Answer now');
  await press(page, 'Take selfie');
  await press(page, 'Confirm I am here');
  await see(page, 'Check answered');
}
