import type { Page } from 'playwright-core';
import { download } from '../support/download';
import { press, see } from '../support/see';

/** On the import screen. Two actions: the button, and the file. */
export async function chooseGuardList(
  page: Page,
  file: string | Uint8Array,
  name = 'sample.csv',
) {
  const opened = page.waitForEvent('filechooser');
  await press(page, 'Choose an Excel or CSV file');
  const buffer = Buffer.from(file);
  await (
    await opened
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** From the Guards tab and back to it, in four actions. */
export async function importGuards(page: Page, csv: string) {
  await press(page, 'Import list');
  await chooseGuardList(page, csv);
  await press(page, /^Save \d+ guards?$/);
  await see(page, /^\d+ added, \d+ changed$/);
}

/** From the Guards tab, in two actions. Returns the PDF. */
export async function printInviteSlips(page: Page) {
  await press(page, 'Invite slips');
  return (await download(page, 'Make slips')).bytes;
}
