import type { Page } from 'playwright-core';
import { expect } from 'vitest';

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const see = (page: Page, text: string | RegExp) =>
  expect
    .poll(() => shown(page, text).count(), { message: `"${text}" is shown` })
    .toBeGreaterThan(0);

export const seeNo = (page: Page, text: string | RegExp) =>
  expect
    .poll(() => shown(page, text).count(), { message: `"${text}" is gone` })
    .toBe(0);

/** The topmost button with this name: a dialog's, if one is open. */
export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
