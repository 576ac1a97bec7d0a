import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { expect, test } from 'vitest';
import { cutOffDay, field } from './steps/cutOffDay';
import { press, see } from './support/see';

test('a backdated wage order is one rate, counted first, and its back pay is settled', async () => {
  const { agency, openAsHr, lock } = await cutOffDay();
  const areas = async () => (await agency.hr.call(wageAreaCalls.list)).items;
  await lock();
  const page = await openAsHr('timesheets');
  await press(page, 'Wage areas');
  await press(page, 'Add wage area');
  await field(page, 'Name').fill('Sample Region');
  await press(page, /^Posts/);
  await field(page, 'Search').fill('malls');
  await page.getByRole('checkbox', { name: 'Select all 1' }).click();
  await press(page, 'Done');
  await press(page, 'Save');
  await see(page, 'In no wage area, so no minimum applies');

  await press(page, 'New rate: Sample Region');
  await field(page, 'Minimum daily rate').fill('₱800');
  await field(page, 'Effective from').fill('2027-01-10');
  await press(page, 'See who is affected');
  await see(page, '3 guards get a higher rate.');
  await see(page, 'For 3 guards this reaches into a locked period.');

  const rates = [{ effectiveFrom: '2027-07-01', dailyRate: '850.00' }];
  await agency.admin.call(wageAreaCalls.update, {
    params: (await areas())[0]!,
    body: { rates },
  });
  await press(page, 'Save rate');
  await see(page, 'A colleague has changed this wage area.');
  await see(page, '₱850.00 a day');
  await press(page, 'See who is affected');
  await press(page, 'Save rate');
  await see(page, 'From Jan 10, 2027');
  expect((await areas())[0]!.rates).toHaveLength(2);

  await press(page, 'Back');
  await see(page, '+₱307.22 to settle with 3 guards');
  await press(page, 'Settle: Jan 1–15');
  await press(page, 'Settle all');
  await see(page, 'Paid with the period');
  await press(page, 'Settle');
  await press(page, 'Back to Timesheets');

  // A guard with back pay and no shift yet must not read as owed nothing.
  for (const width of [1100, 900]) {
    await page.setViewportSize({ width, height: 800 });
    await expect
      .poll(() => page.getByRole('row', { name: /Ana Sample/ }).innerText())
      .toMatch(/^[^₱]*₱0\.00\s+\+₱104\.96/);
  }
});
