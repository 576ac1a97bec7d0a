import { memberCalls } from '@guard/core/api/members';
import { expect, test } from 'vitest';
import { pdfProse } from '../server/features/exports/testing/pdfText';
import { sheetRows } from '../server/features/exports/testing/sheetRows';
import { cutOffDay, field } from './steps/cutOffDay';
import { download } from './support/download';
import { press, see } from './support/see';

test("a commander takes a client's pack, and HR a workbook and a former guard's proof", async () => {
  const { site, agency, openAsHr, wanderer } = await cutOffDay();
  const roster = await site.open({ as: agency.commander, path: 'roster' });
  await press(roster, 'DTRs');
  const pack = await download(roster, 'Banks');
  expect(pack.name).toBe(
    'pack-2027-01-01-to-2027-01-15-client-banks-draft.pdf',
  );
  expect((await pdfProse(pack.bytes))[0]).toMatch(/Post Summary.*Dina Sample/);

  const page = await openAsHr('timesheets');
  await press(page, 'DTR and more');
  const workbook = await download(page, /^Payroll and shifts/);
  expect(await sheetRows(workbook.bytes, 'Payroll')).toHaveLength(5);

  const { id } = wanderer.guard;
  await agency.hr.call(memberCalls.deactivate, { params: { id } });
  await page.goto(`${site.url}/app/statements/${wanderer.shift.id}`);
  const proof = await download(page, /PDF/);
  expect((await pdfProse(proof.bytes))[0]).toContain('Paid 7 h 50 min');

  await page.goto(`${site.url}/app/members/${id}`);
  await press(page, /^Export shifts/);
  await field(page, 'First day').fill('2027-02-01');
  await press(page, /^Export$/);
  await see(page, 'The last day cannot come before the first.');
  await field(page, 'First day').fill('2024-01-01');
  const record = await download(page, /^Export$/);
  expect(record.name).toMatch(/^proof-2024-01-01-to-2027-01-16-guard-.*pena/);
  expect((await pdfProse(record.bytes))[0]).toContain('Total, 1 shift');
});
