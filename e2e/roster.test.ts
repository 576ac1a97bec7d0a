import { shiftCalls } from '@guard/core/api/shifts';
import { toIso } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { manila } from '../server/testing/testServer';
import { assignShift, fill, pick, startShift } from './steps/operations';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

async function rosterForTest(size: 'phone' | 'desk') {
  const world = await agencySiteForTest();
  const { site, commander, guard, post } = world;
  const page = await site.open({
    as: commander,
    size,
    timezoneId: 'Asia/Dubai',
  });
  const shifts = async () =>
    (await commander.call(shiftCalls.list, { query: { postId: post.id } }))
      .items;
  return {
    ...world,
    page,
    shifts,
    who: { post: post.name, guard: guard.member.fullName },
  };
}

test('a night shift repeats on the chosen weekdays, on the agency’s clock', async () => {
  const { page, who, shifts } = await rosterForTest('phone');
  await startShift(page, { ...who, start: '19:00', end: '07:00' });
  await see(page, 'Lasts 12 h, overnight into Tue, Jan 19.');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  for (const day of ['Tue', 'Thu', 'Fri', 'Sat', 'Sun']) {
    await page.getByRole('checkbox', { name: day }).click();
  }
  await fill(page, 'Until', '2027-01-17');
  await press(page, 'Save');
  await see(page, 'The last date cannot be before the first.');

  await fill(page, 'Until', '2027-01-25');
  await see(page, 'That makes 3 shifts.');
  await press(page, 'Save');
  await see(page, '3 shifts saved.');
  expect(
    (await shifts()).map(({ startAt, endAt }) => [startAt, endAt]),
  ).toEqual(
    [18, 20, 25].map(day => [
      toIso(manila(`2027-01-${day} 19:00`)),
      toIso(manila(`2027-01-${day + 1} 07:00`)),
    ]),
  );
  const nights = () =>
    page.getByRole('button', { name: '19:00–07:00 +1' }).count();
  await expect.poll(nights).toBe(2);
  await press(page, /^Next week/);
  await expect.poll(nights).toBe(1);
});

test('a clash names the other shift before saving, and the server refuses one that appears later', async () => {
  const { page, who, shifts, agency, guard } = await rosterForTest('desk');
  const bank = await agency.addPost({ name: 'Ayala Bank' });
  await agency.addShift({
    guard,
    post: bank,
    startAt: manila('2027-01-19 06:00'),
  });

  await startShift(page, {
    ...who,
    date: '2027-01-19',
    start: '13:00',
    end: '21:00',
  });
  await see(
    page,
    `${who.guard} already has a shift at Ayala Bank on Tue, Jan 19, 06:00–14:00.`,
  );
  expect(await page.getByRole('button', { name: 'Save' }).isDisabled()).toBe(
    true,
  );

  const checked = page.waitForResponse('**/shifts/clashes');
  await fill(page, 'Starts', '14:00');
  await checked;
  await seeNo(page, 'already has a shift');
  await agency.addShift({
    guard,
    post: bank,
    startAt: manila('2027-01-19 20:00'),
  });
  await press(page, 'Save');
  await see(page, /This overlaps .* at Ayala Bank/);
  expect(await shifts()).toEqual([]);

  await fill(page, 'Ends', '20:00');
  await press(page, 'Save');
  await see(page, '14:00–20:00');
});

test('on a phone, a long picker draws only the choices near the view', async () => {
  const { site, agency, page } = await rosterForTest('phone');
  for (let count = 0; count < 100; count++) {
    await agency.addGuard();
  }
  await page.goto(`${site.url}/app/shift`);
  await see(page, 'Save');
  await site.waitForIdle();
  await press(page, /^Guard:/);
  await see(page, /^Sample guard/);
  expect(await page.getByRole('radio').count()).toBeLessThan(40);
});

test('a shift is reassigned, then cancelled', async () => {
  const { page, who, shifts, agency } = await rosterForTest('desk');
  await agency.addGuard({ fullName: 'Liza Ramos' });
  await assignShift(page, {
    ...who,
    date: '2027-01-20',
    start: '06:00',
    end: '18:00',
  });

  await press(page, new RegExp(who.guard));
  await pick(page, 'Guard', 'Liza Ramos');
  await press(page, 'Save');
  await see(page, `so it is cancelled for ${who.guard}`);
  await press(page, 'Give the shift');
  await see(page, 'Taken over by Liza Ramos');
  await press(page, 'Liza Ramos 06:00–18:00');

  await fill(page, 'Ends', '17:00');
  await press(page, 'Cancel this shift');
  await press(page, 'Cancel the shift');
  await page
    .getByRole('button', { name: 'Liza Ramos 06:00–18:00 Cancelled' })
    .waitFor();
  expect(
    (await shifts()).map(each => `${each.memberName} ${each.status}`).sort(),
  ).toEqual(['Liza Ramos cancelled', `${who.guard} cancelled`]);
});

test('an edit leaves a colleague’s change to another field standing', async () => {
  const { site, page, shifts, agency, commander, guard, post } =
    await rosterForTest('desk');
  const on20th = (time: string) => manila(`2027-01-20 ${time}`);
  const { id } = await agency.addShift({
    guard,
    post,
    startAt: on20th('06:00'),
  });
  await page.goto(`${site.url}/app/shift?shiftId=${id}`);
  await fill(page, 'Ends', '15:00');
  const startAt = toIso(on20th('07:00'));
  await commander.call(shiftCalls.update, {
    params: { id },
    body: { startAt },
  });
  await press(page, 'Save');
  await see(page, '1 shift saved.');
  expect(await shifts()).toMatchObject([
    { startAt, endAt: toIso(on20th('15:00')) },
  ]);
});
