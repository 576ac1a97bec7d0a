import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Page } from 'playwright-core';
import { press } from './see';

export async function download(page: Page, button: string | RegExp) {
  const started = page.waitForEvent('download');
  await press(page, button);
  const file = await started;
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes };
}

export const rowsOf = (bytes: Buffer) =>
  parse<Record<string, string>>(bytes, { bom: true, columns: true });
