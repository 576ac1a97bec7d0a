import { memberCalls } from '@guard/core/api/members';
import { DAY, MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { testPhone } from '../server/testing/testPhone';
import { fill } from './steps/operations';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test('a rate is typed by the day, questioned if unlikely, moved and removed', async () => {
  const { site, hr, guard } = await agencySiteForTest();
  const page = await site.open({ as: hr, path: `members/${guard.id}` });
  const rates = async () =>
    (await hr.call(memberCalls.payTerms, { params: guard })).items
      .filter(terms => terms.steps.includes('hourlyRate'))
      .map(terms => `${terms.effectiveFrom} ${terms.hourlyRate}`);

  await press(page, 'New rest day');
  await page.getByRole('radio', { name: 'Sun' }).click();
  await press(page, 'Save');
  await see(page, 'From Jan 18, 2027');

  await press(page, 'New rate');
  await fill(page, 'Hourly rate', '745');
  await fill(page, 'Effective from', '2027-02-01');
  await press(page, 'Save');
  await see(page, '₱5,960.00 for a day of 8 hours');
  await press(page, 'Go back');
  await page.getByRole('radio', { name: 'By the day' }).click();
  await press(page, 'Save');

  await press(page, 'Correct the rate: From Feb 1, 2027');
  await fill(page, 'Effective from', '2027-02-16');
  await press(page, 'Save');
  await see(page, 'From Feb 16, 2027');
  await see(page, '₱93.125 an hour · ₱745.00 a day');
  expect(await rates()).toEqual(['2027-02-16 93.125', 'null 86.88']);

  await press(page, 'Correct the rate: From Feb 16, 2027');
  await press(page, 'Remove rate');
  await see(page, 'Its dates get this instead: ₱86.88 an hour');
  await press(page, 'Remove rate');
  await seeNo(page, 'From Feb 16, 2027');
  expect(await rates()).toEqual(['null 86.88']);
});

test("changing a guard's role says what it cancels, and waits for the duty to end", async () => {
  const { site, server, agency, admin, guard, post } =
    await agencySiteForTest();
  const now = server.clock.now();
  const started = await agency.addShift({ guard, post, startAt: now - MINUTE });
  await agency.addShift({ guard, post, startAt: now + DAY });
  const role = async () =>
    (await admin.call(memberCalls.get, { params: guard })).role;
  const page = await site.open({
    as: admin,
    path: `member-form?memberId=${guard.id}`,
  });

  await page.getByRole('radio', { name: 'Commander' }).click();
  await press(page, 'Save');
  await see(page, '1 future shift will be cancelled.');
  await see(page, `Their shift at ${post.name} began`);
  await press(page, 'Cancel');
  expect(await role()).toBe('guard');

  const phone = testPhone(server, guard, started);
  await phone.clockIn();
  await press(page, 'Save');
  await see(page, 'They are on duty now');
  expect(
    await page.getByRole('button', { name: 'Change role' }).isDisabled(),
  ).toBe(true);
  await press(page, 'Cancel');

  await phone.clockOut();
  await press(page, 'Save');
  await press(page, 'Change role');
  await expect.poll(role).toBe('commander');
});
