import { flagCalls } from '@guard/core/api/flags';
import { holidayCalls } from '@guard/core/api/holidays';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { HOUR } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { CUT_OFF_EVE } from '../server/testing/lastShift';
import { cutOffDay, field } from './steps/cutOffDay';
import { SIZES } from './support/browser';
import { download, rowsOf } from './support/download';
import { press, see, seeNo } from './support/see';

/** The guards in the table, top to bottom. The list recycles its rows out of order. */
const namesInTable = (page: Page) =>
  page
    .getByRole('rowgroup')
    .getByRole('rowheader')
    .evaluateAll(cells =>
      cells
        .map(cell => ({ cell, top: cell.getBoundingClientRect().top }))
        .sort((a, b) => a.top - b.top)
        .map(({ cell }) => cell.firstChild?.textContent),
    );

test('acceptance check 9: locked period', async () => {
  const { openAsHr, wanderer } = await cutOffDay();
  const openedEarlier = await openAsHr(`statements/${wanderer.shift.id}`);
  await press(openedEarlier, 'Override');
  await field(openedEarlier, 'Minutes to pay').fill('480');
  await field(openedEarlier, 'Reason').fill('Sent on an errand');

  const page = await openAsHr('timesheets');
  await press(page, 'Lock period');
  await see(page, '4 lines are not reviewed');
  await see(page, 'Undecided, and not in the total₱832.60');
  await press(page, 'Lock anyway');
  await see(page, 'Locked and final');

  await page.getByRole('row', { name: /Peña/ }).click();
  await press(page, /7 h 50 min · ₱680.56/);
  await see(page, 'This period is locked');
  const override = page.getByRole('button', { name: 'Override', exact: true });
  expect(await override.isDisabled()).toBe(true);

  await press(openedEarlier, 'Save override');
  const refusal = openedEarlier.getByRole('dialog').getByRole('alert');
  expect(await refusal.innerText()).toMatch(/locked/);
  expect(await field(openedEarlier, 'Reason').inputValue()).toBe(
    'Sent on an errand',
  );
  expect((await wanderer.statement()).line).toMatchObject({
    overrideMin: null,
    paidMin: 470,
  });
});

test('acceptance check 10: CSV export', async () => {
  const { openAsHr, lock } = await cutOffDay();
  const page = await openAsHr('timesheets');
  await press(page, /^Next period/);
  await see(page, 'No finished shifts in this period');
  await press(page, 'Previous period, Jan 1–15');
  await see(page, 'All 5 guards');

  const draft = await download(page, 'Export CSV');
  expect(draft.name).toBe('payroll-2027-01-01-to-2027-01-15-draft.csv');
  expect([...draft.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = rowsOf(draft.bytes);
  expect(
    rows.map(row => [row.Name, row['Verified Hours'], row['Gross Pay']]),
  ).toEqual([
    ['Ana Sample', '8.00', '695.04'],
    ['Carlo Sample', '7.58', '658.84'],
    ['Dina Sample', '7.00', '608.16'],
    ['Elmer Sample', '0.00', '0.00'],
    ['Peña, José "Jun"', '7.83', '680.56'],
  ]);
  for (const row of rows) {
    const onScreen = page.getByRole('row', { name: row.Name });
    expect(await onScreen.innerText()).toContain(`₱${row['Gross Pay']}`);
  }

  await lock();
  const final = await download(page, 'Export CSV');
  expect(final.name).toBe('payroll-2027-01-01-to-2027-01-15.csv');
});

test('the table sorts, searches and filters, and only a filter narrows an export', async () => {
  const { openAsHr } = await cutOffDay();
  const page = await openAsHr('timesheets');
  const names = () => expect.poll(() => namesInTable(page));

  await press(page, 'Deducted');
  await expect
    .poll(async () => (await namesInTable(page)).slice(0, 3))
    .toEqual(['Dina Sample', 'Carlo Sample', 'Peña, José "Jun"']);

  await field(page, 'Search name or employee no.').fill(' PENA ');
  await names().toEqual(['Peña, José "Jun"']);
  expect(rowsOf((await download(page, 'Export CSV')).bytes)).toHaveLength(5);
  await press(page, 'Clear search');

  await press(page, /^Post or client/);
  await page.getByRole('radio', { name: /^Banks/ }).click();
  await names().toEqual(['Dina Sample', 'Elmer Sample']);
  await press(page, 'Review');
  await see(page, '1 h · unpaid');
  await seeNo(page, 'Outside AOR');
  await press(page, 'Back');
  await press(page, 'Export CSV');
  await see(page, 'Only Banks');
  expect(rowsOf((await download(page, /^Shifts/)).bytes)).toHaveLength(2);
  const dtr = await download(page, /^Daily Time Record/);
  expect(dtr.bytes.subarray(0, 5).toString()).toBe('%PDF-');
  expect(dtr.name).toMatch(/-client-banks-draft\.pdf$/);
  await page.getByRole('checkbox', { name: /^Show rates and pay/ }).click();
  expect((await download(page, /^Daily Time Record/)).name).toMatch(
    /-client-banks-with-pay-draft\.pdf$/,
  );
});

test('HR closes a cut-off: a selection, a whole group, entered times and the lock', async () => {
  const day = await cutOffDay();
  const page = await day.openAsHr('timesheets');
  await see(page, '4 lines need review');
  await press(page, 'Review');

  await page.getByRole('link', { name: /Unexplained silences/ }).click();
  for (const name of ['Carlo', 'Dina']) {
    await field(page, 'Search guard, post or client').fill(name);
    await seeNo(page, name === 'Dina' ? 'Carlo Sample' : 'Dina Sample');
    await page.getByRole('checkbox', { name: 'Select all 1' }).click();
  }
  await see(page, '2 selected · 1 hidden by the search');
  await press(page, 'Give back');
  await see(page, 'Added to the pay₱123.08');
  await press(page, 'Give back');
  await see(page, 'Write a few words first.');
  await field(page, 'Reason, which the guard sees').fill('Carrier outage');
  await press(page, 'Give back');
  await see(page, '2 lines decided: 1 h 25 min more is paid.');
  await press(page, 'Back to the groups');
  await press(page, 'Leave unpaid: Outside AOR');
  await see(page, 'Stays unpaid₱14.48');
  await press(page, 'Leave unpaid');
  await seeNo(page, 'Outside AOR');

  await page.getByRole('radio', { name: 'All lines' }).click();
  await press(page, /^Override: Elmer/);
  await field(page, 'To time').fill('25:00');
  await field(page, 'Reason').fill('Signed the logbook');
  await see(page, 'Enter a time like 18:00');
  await field(page, 'To time').fill('0500');
  await press(page, 'Save override');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await field(page, 'To time').fill('1 pm');
  await see(page, 'Pays 7 h');
  await press(page, 'Save override');
  await seeNo(page, 'Elmer Sample');

  await press(page, 'Back to Timesheets');
  await see(page, 'Ready to lock');
  await press(page, 'Lock period');
  await see(page, '₱3,373.84');
  await press(page, 'Lock for good');
  await see(page, 'Locked and final');

  const paid = async ({ statement }: typeof day.steady) =>
    (await statement()).line?.paidMin;
  const { silent, alsoSilent, absent, wanderer } = day;
  expect(
    await Promise.all([silent, alsoSilent, absent, wanderer].map(paid)),
  ).toEqual([480, 480, 420, 470]);
  expect((await absent.statement()).line?.overrideFrom).toBe(
    '2027-01-14T22:00:00.000Z',
  );
});

test('review begins before the whole list has come, and a tick made meanwhile holds', async () => {
  const { openAsHr, reviewPath, site } = await cutOffDay();
  const page = await openAsHr('holidays');
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(/\/timesheets\/review\?.*limit=/, async route => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await page.goto(`${site.url}/app/${reviewPath}`);

  const selectAll = page.getByRole('checkbox', { name: /^Loading the rest/ });
  expect(await selectAll.isDisabled()).toBe(true);
  await press(page, /^Mark reviewed: Peña/);
  await seeNo(page, 'Peña');

  release();
  await see(page, 'Select all 3');
  await seeNo(page, 'Peña');
});

test('a guard explains a breach, HR gives it back, and the guard sees why', async () => {
  const { site, agency, openAsHr, reviewPath, wanderer } = await cutOffDay();
  const [breach] = (await wanderer.statement()).deductions;
  await agency.commander.call(flagCalls.update, {
    params: { id: breach?.flagId ?? '' },
    body: { state: 'resolved', note: 'The client confirms it' },
  });
  const guard = await site.open({
    as: wanderer.guard,
    path: 'my-timesheet',
    size: 'phone',
    timezoneId: 'Asia/Dubai',
  });
  await press(guard, /^Previous period/);
  await press(guard, /In 06:00 · Out 14:00/);
  await see(guard, 'Outside the AOR from 10:00 to 10:10: 10 min deducted.');
  await seeNo(guard, 'Give back');
  await press(guard, 'Explain');
  await field(guard, 'What happened?').fill('I chased a <b>snatcher</b>');
  await press(guard, 'Send');
  await see(guard, 'Explanation sent.');

  const hr = await openAsHr(reviewPath);
  await see(hr, 'I chased a <b>snatcher</b>');
  await see(hr, 'The client confirms it');
  await press(hr, /^Give back: Peña/);
  await field(hr, 'Reason').fill('It was duty');
  await press(hr, 'Give back');
  await see(hr, '10 min given back.');

  await guard.reload();
  await see(guard, 'Paid time went from 7 h 50 min to 8 h.');
  await see(guard, 'It was duty');
  await see(guard, '₱695.04');
});

test('an override in minutes refuses bad input, and can be cleared', async () => {
  const { openAsHr, wanderer } = await cutOffDay();
  const page = await openAsHr(`statements/${wanderer.shift.id}`);
  await press(page, 'Override');
  await field(page, 'Minutes to pay').fill('7.5');
  await press(page, 'Save override');
  await see(page, 'Enter whole minutes from 0 to 1,440.');
  await see(page, 'Give a reason.');

  await field(page, 'Minutes to pay').fill(' 540 ');
  await field(page, 'Reason').fill('Reliever was late');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save override');
  await see(page, 'Overtime (×1.25)');
  await seeNo(page, 'Give back');

  await press(page, 'Clear override');
  await page.getByRole('dialog').waitFor();
  await press(page, 'Clear override');
  await see(page, 'Paid time went from 9 h to 7 h 50 min.');
  expect((await wanderer.statement()).line?.overrideMin).toBeNull();
});

test("late evidence is settled from its shift, and HR's own adjustment can be taken back", async () => {
  const { openAsHr, agency, lock, uploadLate, period, silent } =
    await cutOffDay();
  await lock();
  await uploadLate();
  const page = await openAsHr(`statements/${silent.shift.id}`);
  await see(page, 'paid 8 h, not 7 h 35 min. For the whole period, ₱36.20 is');
  await press(page, 'Settle');
  await see(page, 'Paid with the period');
  await press(page, 'Settle');
  await see(page, "The period's difference has been settled.");
  await see(page, 'Settles +₱36.20 of the difference');

  const next = await openAsHr(
    `periods/${period.nextId}/guards/${silent.guard.id}`,
  );
  await see(next, 'Difference for Jan 1–15');
  await press(next, 'Add adjustment');
  await next.getByRole('radio', { name: 'Take off' }).click();
  await field(next, 'Amount').fill('₱1,000');
  await field(next, 'Reason').fill('Paid twice');
  await press(next, 'Save');
  await see(next, '−₱963.80');
  await press(next, 'Take back');
  await see(next, 'Take back −₱1,000.00?');
  await press(next, 'Take back');
  await seeNo(next, 'Paid twice');

  const { items } = await agency.hr.call(timesheetCalls.table, {
    query: { period: period.nextId },
  });
  expect(items).toMatchObject([{ adjustments: '36.20', totalPay: '0.00' }]);
  expect((await silent.statement()).line?.paidMin).toBe(455);
});

test('the lock names what blocks it', async () => {
  const { openAsHr, agency, steady, site } = await cutOffDay();
  const startAt = site.server.clock.now() - 9 * HOUR;
  await agency.addShift({
    guard: steady.guard,
    post: { id: steady.shift.postId },
    startAt,
    endAt: startAt + 12 * HOUR,
  });
  const page = await openAsHr('timesheets');
  await press(page, 'Lock period');
  await see(page, '1 shift is not over yet');
  await see(page, 'Ana Sample · Not clocked in');
  const confirm = page.getByRole('button', { name: 'Lock anyway' });
  expect(await confirm.isDisabled()).toBe(true);
});

test('a local holiday raises the pay at its posts only', async () => {
  const { openAsHr, agency, steady, alsoSilent } = await cutOffDay();
  const page = await openAsHr('timesheets');
  await press(page, 'Holidays');
  await see(page, "Add each when its date is proclaimed: Eid'l Fitr");
  await press(page, 'Add holiday');
  await field(page, 'Name').fill('Sample City Day');
  await field(page, 'Date').fill('2027-01-15');
  await press(page, /^Applies to/);
  await page.getByRole('checkbox', { name: /Sample Mall/ }).click();
  await press(page, 'Done');
  await press(page, 'Save');
  await see(page, 'Only at Sample Mall');
  expect((await alsoSilent.statement()).line?.premiumPay).toBe('0.00');
  await press(page, 'Back');
  await see(page, '₱903.55');

  await press(page, 'Holidays');
  await press(page, /Sample City Day/);
  await press(page, 'Remove holiday');
  await see(page, 'Remove Sample City Day?');
  await press(page, 'Remove holiday');
  await seeNo(page, 'Only at Sample Mall');
  const { items } = await agency.hr.call(holidayCalls.list, { query: {} });
  expect(items.map(({ name }) => name)).not.toContain('Sample City Day');
  expect((await steady.statement()).line?.premiumPay).toBe('0.00');
});

test('a long table pages as it scrolls, and keeps its place and few rows while covered', async () => {
  const { openAsHr, agency, steady, site } = await cutOffDay();
  const post = { id: steady.shift.postId };
  for (let number = 100; number < 250; number++) {
    const guard = await agency.addGuard({ fullName: `Sample ${number}` });
    await agency.addShift({ guard, post, startAt: CUT_OFF_EVE });
  }
  const page = await openAsHr('timesheets');
  await see(page, 'All 155 guards');
  await page.getByRole('rowgroup').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return namesInTable(page);
    })
    .toContain('Sample 249');

  const lastRow = page.getByRole('row', { name: /Sample 249/ });
  await lastRow.click();
  await see(page, 'Add adjustment');
  // A scroll's last event can come after a quick press has covered the list.
  await page.locator('[role=rowgroup]').dispatchEvent('scroll');
  await site.waitForIdle();
  expect(await page.locator('[role=row]').count()).toBeLessThan(60);

  await press(page, 'Back');
  await expect
    .poll(async () => (await lastRow.boundingBox())?.y)
    .toBeLessThan(SIZES.desk.height);
});
