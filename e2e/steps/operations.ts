import type { Page } from 'playwright-core';
import { press, see } from '../support/see';

// What staff do, in English, at any window size.

export const openTab = (
  page: Page,
  name: 'Live Map' | 'Flags' | 'Roster' | 'Posts' | 'Guards' | 'Settings',
) => page.getByRole('tab', { name }).click();

/** The topmost field with this label. */
export const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

/** Chooses from the list that a field or a filter opens. */
export async function pick(page: Page, field: string, choice: string) {
  await press(page, new RegExp(`^${field}:`));
  await page.getByRole('radio', { name: choice }).last().click();
}

export async function pasteCoordinates(page: Page, text: string) {
  await press(page, 'Paste coordinates');
  await fill(page, 'Coordinates or map link', text);
  await press(page, 'Put on the map');
}

export async function startPost(
  page: Page,
  name: string,
  client = 'Sample Client',
) {
  await openTab(page, 'Posts');
  await press(page, 'Add a post');
  await fill(page, 'Post name', name);
  await fill(page, 'Client', client);
}

/** One position makes a 100 m circle, and three or more a polygon. */
export async function createPost(
  page: Page,
  post: { name: string; client?: string; coordinates: string },
) {
  await startPost(page, post.name, post.client);
  await pasteCoordinates(page, post.coordinates);
  await press(page, 'Save');
  await see(page, `${post.name} is saved.`);
}

interface ShiftEntry {
  post: string;
  guard: string;
  /** YYYY-MM-DD; today if left out. */
  date?: string;
  /** HH:mm, on the agency's clock. */
  start: string;
  end: string;
}

export async function startShift(page: Page, shift: ShiftEntry) {
  await openTab(page, 'Roster');
  await pick(page, 'Post', shift.post);
  await press(page, 'Assign a shift');
  await pick(page, 'Guard', shift.guard);
  if (shift.date) {
    await fill(page, 'Date', shift.date);
  }
  await fill(page, 'Starts', shift.start);
  await fill(page, 'Ends', shift.end);
}

export async function assignShift(page: Page, shift: ShiftEntry) {
  await startShift(page, shift);
  await press(page, 'Save');
  await see(page, '1 shift saved.');
}
