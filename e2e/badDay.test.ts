import { claimCalls } from '@guard/core/api/claims';
import { flagCalls } from '@guard/core/api/flags';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { DAY, HOUR, MINUTE, toIso } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { at } from '../server/testing/shiftForTest';
import { OUTSIDE, testPhone } from '../server/testing/testPhone';
import { fill, openTab } from './steps/operations';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name }).last().click();

const seeButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).waitFor();

/** The server carries out the next such write, and its reply never arrives. */
const loseReply = (page: Page, path: string) =>
  page.route(path, async route => {
    if (route.request().method() === 'GET') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
    await page.unroute(path);
  });

/** José has a shift from 06:00 to 14:00. */
async function dayForTest(time: string) {
  const world = await agencySiteForTest({ now: at(time) });
  const { server, agency, post, commander } = world;
  const guard = await agency.addGuard({ fullName: 'José Peña' });
  const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
  const claims = async ({ id } = shift) =>
    (await commander.call(claimCalls.list, { params: { id } })).items;
  const phone = testPhone(server, guard, shift);
  return { ...world, guard, shift, phone, claims };
}

test('a reliever is sent from the flag, once, and the no-show keeps his shift and his flag', async () => {
  const { site, agency, commander, post, guard } = await dayForTest('06:16');
  const bank = await agency.addPost({ name: 'Ayala Bank' });
  for (const [fullName, place, startAt] of [
    ['Ana Cruz', bank, at('08:00')],
    ['Liza Ramos', post, at('06:00') - 3 * DAY],
    ['Noel Garcia', bank, at('18:00')],
  ] as const) {
    const restDay = fullName === 'Liza Ramos' ? 1 : 7;
    const other = await agency.addGuard({ fullName, restDay });
    await agency.addShift({ guard: other, post: place, startAt });
  }
  const page = await site.open({ as: commander, path: 'flags', size: 'phone' });
  await press(page, /^Missed clock-in Open José/);
  await press(page, 'Send reliever');
  await press(page, 'Send reliever');
  await see(page, 'Choose a guard.');

  await press(page, /^Reliever:/);
  const listed = page
    .getByRole('dialog', { name: 'Reliever', exact: true })
    .getByRole('radio');
  await expect
    .poll(() => listed.allInnerTexts())
    .toEqual(
      [
        /^Liza Ramos.*Free.*Knows the post.*Rest day/s,
        /^Sample guard/,
        /^Noel Garcia.*Free.*Only 4 h of rest/s,
        /^Ana Cruz.*Has a shift at Ayala Bank/s,
      ].map(words => expect.stringMatching(words)),
    );
  await fill(page, 'Search', 'RAMOS');
  await expect.poll(() => listed.count()).toBe(1);
  await choose(page, 'Liza Ramos');
  await choose(page, 'No-show');
  await fill(page, 'Expected at', '06:40');
  await see(page, 'Their own shift: Mon, Jan 18, 06:40–14:00.');
  await loseReply(page, '**/relieve');
  await press(page, 'Send reliever');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await press(page, 'Send reliever');
  await see(page, 'Liza Ramos is expected at 06:40.');
  await see(page, 'Taken over by Liza Ramos');

  await press(page, 'Back');
  await openTab(page, 'Live Map');
  await seeButton(page, 'Liza Ramos Due at 06:40');
  await openTab(page, 'Roster');
  await press(page, /^Post:/);
  await choose(page, post.name);
  await seeButton(
    page,
    /^José Peña 06:00–06:1\d Relieved Taken over by Liza Ramos No-show/,
  );
  await seeButton(page, 'Liza Ramos 06:40–14:00');
  const flags = await commander.call(flagCalls.list, {
    query: { memberId: guard.id },
  });
  expect(flags.items).toMatchObject([
    { kind: 'missed_clock_in', withdrawn: false },
  ]);
});

test('a guard with no phone is vouched for, for as long as the claim lasts, and then for several shifts', async () => {
  const { site, agency, commander, post, guard, claims } =
    await dayForTest('06:05');
  const yesterday = await agency.addShift({
    guard,
    post,
    startAt: at('06:00') - DAY,
  });
  const page = await site.open({
    as: commander,
    size: 'phone',
    theme: 'light',
  });
  await see(page, '1 post is unmanned');
  await press(page, /^José Peña Not clocked in/);
  await press(page, 'Vouch for time');
  await choose(page, 'No phone');
  await fill(page, 'From', '05:00');
  await press(page, 'Vouch');
  await see(page, 'A claim cannot begin before its shift.');
  await fill(page, 'From', '06:00');
  await fill(page, 'To', '06:12');
  await press(page, 'Vouch');
  await see(page, 'Vouched for until 06:12: No phone');
  await see(page, 'No rostered post is unmanned');

  await site.pass(7 * MINUTE, 7 * MINUTE);
  await see(page, '1 post is unmanned');
  await press(page, 'Withdraw');
  await press(page, 'Withdraw the claim');
  await seeNo(page, 'Waiting for HR');

  await press(page, 'Vouch for time');
  await choose(page, 'No sensor');
  await page.getByRole('switch', { name: 'Several whole shifts' }).click();
  await page.getByRole('checkbox', { name: /^Sun, Jan 17.*Missed/ }).click();
  await press(page, 'Vouch');
  await see(page, 'Vouched for until 14:00: No sensor');
  const whole = { source: 'commander', kind: 'on_post', minutes: 480 };
  expect([await claims(), await claims(yesterday)]).toMatchObject([
    [whole],
    [whole],
  ]);
});

test('a breach offers its own times, and the guard’s claim is backed in one tap', async () => {
  const { site, commander, guard, shift, phone, claims } =
    await dayForTest('06:00');
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:20'), OUTSIDE);
  await phone.stay(at('06:21'), at('06:22'));
  const escort = {
    kind: 'on_orders',
    from: toIso(at('06:01')),
    to: toIso(at('06:21')),
    reason: 'Escort',
  } as const;
  await guard.call(claimCalls.create, {
    params: { id: shift.id },
    body: escort,
  });
  const page = await site.open({ as: commander, path: 'roster' });
  await press(page, /^José Peña .*Guard’s claim/);
  await press(page, 'Back this claim');
  await see(page, /^Backed by a commander/);
  const backed = [
    { ...escort, source: 'guard', backed: true },
    { ...escort, source: 'commander' },
  ];
  expect(await claims()).toMatchObject(backed);
  await press(page, 'Withdraw');
  await press(page, 'Withdraw the claim');
  await see(page, 'Not backed by a commander');

  await openTab(page, 'Flags');
  await press(page, /^AOR breach Open/);
  await site.waitForIdle();
  await press(page, 'Vouch for time');
  await choose(page, 'Escort');
  await press(page, 'Vouch');
  await see(page, 'You have vouched for José Peña.');
  expect(await claims()).toMatchObject(backed);
});

test('a guard past the end is extended from his row, and from the roster once the shift has closed', async () => {
  const { site, commander, shift, phone, claims } = await dayForTest('13:00');
  await phone.clockIn();
  await phone.stay(at('13:01'), at('13:59'));
  const page = await site.open({ as: commander, size: 'phone' });
  await see(page, 'On post until 14:00');
  await site.pass(6 * MINUTE, 6 * MINUTE);
  await see(page, /^[56] min past the end, unpaid/);
  await see(page, /^Past the end/);

  await press(page, 'Extend: José Peña');
  await loseReply(page, `**/shifts/${shift.id}`);
  await press(page, 'Extend');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await see(page, 'On post until 15:00');
  await press(page, 'Extend');
  await see(page, 'The shift now ends at 15:00.');

  await site.pass(2 * HOUR, 2 * HOUR);
  await phone.send(phone.pings(at('14:00'), at('15:59')));
  await page.goto(`${site.url}/app/roster`);
  await press(page, 'José Peña 06:00–15:00 Completed');
  await press(page, 'Extend shift');
  await choose(page, '+2 h');
  await see(page, 'The phone stopped tracking at 16:00.');
  await press(page, 'Extend');
  await seeButton(page, 'José Peña 06:00–17:00');
  await page.context().close();
  await site.pass(2 * HOUR, 2 * HOUR);
  expect(await claims()).toMatchObject([{ basis: 'extension', minutes: 60 }]);
});

test('a running shift keeps its guard, one that HR has paid offers no edit, and a cancelled one’s flag says so', async () => {
  const { site, agency, commander, hr, guard, post } =
    await dayForTest('06:05');
  const { id } = await agency.addShift({
    guard,
    post,
    startAt: at('00:00'),
    endAt: at('04:00'),
  });
  const { line } = await hr.call(timesheetCalls.statement, { params: { id } });
  const override = (body: { overrideMin: number | null }) =>
    hr.call(timesheetCalls.override, {
      params: { lineId: line!.id },
      body: { ...body, overrideReason: 'By the logbook.' },
    });
  await override({ overrideMin: 240 });
  const page = await site.open({
    as: commander,
    path: 'roster',
    theme: 'light',
  });
  const button = (name: RegExp) => page.getByRole('button', { name });

  await press(page, 'José Peña 06:00–14:00');
  await see(page, 'The shift has begun, so it keeps its guard.');
  expect(await button(/^Guard:/).isDisabled()).toBe(true);
  await seeButton(page, 'Send reliever');
  await press(page, 'Back');

  await press(page, 'José Peña 00:00–04:00 Missed Paid by HR');
  await see(page, 'HR has set this shift’s pay.');
  expect(await button(/^(Save|Cancel this shift)$/).count()).toBe(0);

  await override({ overrideMin: null });
  const [flag] = (await commander.call(flagCalls.list)).items;
  await page.goto(`${site.url}/app/flags/${flag!.id}`);
  await press(page, /^Open the shift/);
  await press(page, /^Guard:/);
  await choose(page, 'Sample guard');
  await press(page, 'Save');
  await see(page, 'their missed clock-in is withdrawn');
  await press(page, 'Give the shift');
  await see(page, 'Its shift was cancelled, so this flag no longer stands.');
});
