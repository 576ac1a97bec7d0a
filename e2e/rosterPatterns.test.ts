import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { HOUR } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { manila } from '../server/testing/testServer';
import { fill, openTab, pick } from './steps/operations';
import { press, see, seeNo, shown } from './support/see';
import { agencySiteForTest } from './support/site';

test('a week is filled and copied, then its gaps, swaps and following shifts are seen to', async () => {
  const { site, agency, commander, guard, post } = await agencySiteForTest();
  await agency.addPost({ name: 'Ayala Bank', roundTheClock: true });
  const ana = await agency.addGuard({
    fullName: 'Ana Dimaculangan',
    restDay: 7,
  });
  await agency.addGuard({ fullName: 'Ana Reyes' });
  await agency.addGuard({ fullName: 'Ben Peña', restDay: 6 });
  await agency.addShift({
    guard: ana,
    post,
    startAt: manila('2027-02-02 08:00'),
  });
  await agency.addShift({ guard, post, startAt: manila('2027-02-01 06:00') });
  const page = await site.open({ as: commander });

  await openTab(page, 'Roster');
  await press(page, 'Fill a week');
  await fill(page, 'Night guards', 'pena\n');
  await fill(page, 'Day guards', 'ana\n');
  await see(page, 'Who is “ana”?');
  await page.getByRole('checkbox', { name: 'Ana Dimaculangan' }).click();
  await press(page, 'Save');
  await see(page, '12 shifts saved.');
  await expect.poll(() => shown(page, /^Nobody$/).count()).toBe(3);

  await press(page, 'Copy forward');
  await fill(page, 'Until', '2027-02-14');
  await press(page, 'Preview');
  await see(page, 'Save 23 shifts?');
  await see(page, `This overlaps Ana Dimaculangan's shift at ${post.name}`);
  await press(page, 'Yes, save');
  await see(page, /^Mon 1$/);

  await press(page, 'Nobody 18:00–06:00');
  await pick(page, 'Guard', 'Ana Reyes');
  await press(page, 'Save');
  await see(page, '1 shift saved.');

  const openFirst = (name: string) =>
    page.getByRole('button', { name }).first().click();
  await openFirst('Ana Dimaculangan 06:00');
  await press(page, 'Swap with another guard');
  await pick(page, 'Swap with', guard.member.fullName);
  await see(page, `Ana Dimaculangan takes ${post.name} on Mon, Feb 1`);
  await press(page, 'Swap');
  await see(page, 'The shifts are swapped.');

  const following = page.getByRole('switch', { name: 'This and following' });
  await openFirst('Ben Peña 18:00');
  await fill(page, 'Starts', '1900H');
  await fill(page, 'Ends', '12MN');
  await following.click();
  await press(page, 'Save');
  await see(page, 'Save 12 shifts?');
  await press(page, 'Yes, save');

  await pick(page, 'One guard’s week', 'Ben Peña');
  await fill(page, 'Go to a date', '2027-02-10');
  await see(page, /^Mon 8$/);
  await openFirst('Ayala Bank 19:00–00:00');
  await following.click();
  await press(page, 'Cancel this and following');
  await see(page, 'Last date: Feb 14, 2027.');
  await press(page, 'Cancel 6 shifts');
  await expect.poll(() => shown(page, /^Cancelled$/).count()).toBe(6);
});

test('the form shows its errors, follows the date, and asks about the past and long duties', async () => {
  const { site, agency, commander, guard, post } = await agencySiteForTest();
  const closed = await agency.addPost({ name: 'Closed Mall' });
  const addAt = (start: string, hours: number) =>
    agency.addShift({
      guard,
      post: closed,
      startAt: manila(start),
      endAt: manila(start) + hours * HOUR,
    });
  const clash = await addAt('2027-01-20 06:00', 8);
  await addAt('2027-01-20 18:00', 13);
  await commander.call(postCalls.deactivate, { params: { id: closed.id } });
  const page = await site.open({
    as: commander,
    size: 'phone',
    theme: 'light',
  });
  const topOf = async (text: string | RegExp) =>
    (await shown(page, text).last().boundingBox())!.y;
  const repeat = page.getByRole('switch', { name: 'Repeat' });

  await openTab(page, 'Roster');
  await pick(page, 'Post', 'Closed Mall');
  await see(page, '18:00–07:00');
  await pick(page, 'Post', post.name);
  await press(page, 'Assign a shift');
  await pick(page, 'Guard', guard.member.fullName);
  await repeat.click();
  await fill(page, 'Date', '2026-02-01');
  expect(await page.getByLabel('Until').inputValue()).toBe('2026-02-07');
  await press(page, 'Save');
  await see(page, '7 shifts start in the past');
  await press(page, 'Cancel');

  await fill(page, 'Until', '2027-01-19');
  await fill(page, 'Date', '2027-01-25');
  await page.getByRole('button', { name: /^Post:/ }).scrollIntoViewIfNeeded();
  await press(page, 'Save');
  await expect
    .poll(() => topOf('The last date cannot be'))
    .toBeLessThan((await topOf(/^Save$/)) - 40);
  await repeat.click();

  await fill(page, 'Date', '2027-01-20');
  await see(page, 'already has a shift');
  await commander.call(shiftCalls.cancel, { params: clash, body: {} });
  await seeNo(page, 'already has a shift');
  await press(page, 'Save');
  await see(page, 'More than 24 h on end');
  await press(page, 'Yes, save');
  await see(page, '06:00–18:00');
  expect(await topOf('1 shift saved.')).toBeGreaterThan(400);
});
