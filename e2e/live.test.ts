import { dutyCalls } from '@guard/core/api/duty';
import { shiftCalls } from '@guard/core/api/shifts';
import { offsetBy } from '@guard/core/geofence/distance';
import { FIXES } from '@guard/core/judge/testing/sampleFixes';
import { MINUTE, SECOND, toIso } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { at } from '../server/testing/shiftForTest';
import { POST_CENTER } from '../server/testing/testAgency';
import { OUTSIDE, testPhone } from '../server/testing/testPhone';
import { fill, openTab, pick } from './steps/operations';
import { redrawsDuring } from './support/redraws';
import { press, see, seeNo, shown } from './support/see';
import { agencySiteForTest } from './support/site';

const pin = (page: Page, name: string) =>
  page
    .getByRole('group', { name: 'Map of posts and guards' })
    .getByRole('button', { name });

/** It is 08:00, and José has stood at the post since 06:00. */
async function watchForTest(size: 'phone' | 'desk') {
  const world = await agencySiteForTest();
  const { site, server, agency, post, commander } = world;
  const guard = await agency.addGuard({ fullName: 'José Peña' });
  const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
  const phone = testPhone(server, guard, shift);
  await phone.clockIn();
  await phone.stay(at('06:01'), at('08:00'));
  const page = await site.open({ as: commander, size });
  await pin(page, 'José Peña, On post').waitFor();
  const stepOut = () =>
    phone.send([
      phone.ping(server.clock.now(), { ...OUTSIDE, batteryPct: 12 }),
    ]);
  return { ...world, guard, shift, phone, page, stepOut };
}

test('a change reaches an open screen by itself, and only that change is sent', async () => {
  const { site, agency, post, page, stepOut } = await watchForTest('phone');
  await see(page, 'No rostered post is unmanned');
  await agency.addShift({
    guard: await agency.addGuard(),
    post,
    startAt: at('08:20'),
  });
  await see(page, 'Due at 08:20');

  const changes = page.waitForResponse(
    async reply =>
      reply.url().includes('/live?') && (await reply.text()).includes('José'),
  );
  await stepOut();
  expect(await (await changes).json()).toMatchObject({
    full: false,
    posts: [],
    guards: [{ state: 'outside' }],
  });
  await see(page, '1 post is unmanned');

  await pin(page, 'José Peña, Outside AOR').click();
  const sheet = page.getByRole('region', { name: 'José Peña' });
  await expect
    .poll(() => sheet.innerText())
    .toMatch(
      /300 m outside.*Not a breach yet.*08:00.*±10 m.*12%.*121 inside.*1 outside.*No breaches/s,
    );

  await openTab(page, 'Posts');
  await site.waitForIdle();
  const asked: string[] = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  await site.pass(5 * SECOND, SECOND);
  expect(asked).toContain('/flags/summary');
  expect(asked).not.toContain('/live');
});

test('a ping redraws only the pins and rows that it changes', async () => {
  const { site, server, agency, post, page, phone } =
    await watchForTest('desk');
  const ana = await agency.addGuard({ fullName: 'Ana Cruz' });
  const shift = await agency.addShift({ guard: ana, post });
  await testPhone(server, ana, shift).clockIn(offsetBy(POST_CENTER, -60, 0));
  await pin(page, 'Ana Cruz, On post').waitFor();
  const redrawnBy = async (eastM: number) => {
    const { redrawn } = await redrawsDuring(page, async () => {
      const place = await pin(page, 'José Peña').boundingBox();
      const fix = offsetBy(POST_CENTER, eastM, 0);
      await phone.send([phone.ping(server.clock.now(), fix)]);
      await expect
        .poll(() => pin(page, 'José Peña').boundingBox())
        .not.toEqual(place);
      await site.waitForIdle();
    });
    return redrawn.join('\n');
  };

  // The pin is moved as it is.
  expect(await redrawnBy(40)).toBe('');

  await page.getByRole('button', { name: 'Zoom out' }).click();
  await site.waitForIdle();
  const onLeaving = await redrawnBy(160);
  expect(onLeaving).toContain('José Peña, Outside AOR');
  expect(onLeaving).toContain('1 of 2 on post');
  expect(onLeaving).not.toMatch(/Ana Cruz|outline/);
});

test('beneath a screen opened by its address, the map loads only once it is seen', async () => {
  const { site, commander } = await agencySiteForTest();
  const page = await site.open({ as: commander, path: 'profile' });
  await see(page, commander.member.email);
  await site.waitForIdle();
  expect(await page.getByText('Nobody on duty').count()).toBe(0);

  await press(page, 'Back');
  await see(page, 'Nobody on duty');
});

test('a lost connection says how old the picture is, and the screen catches up after it', async () => {
  const { site, page, stepOut } = await watchForTest('desk');
  await page.context().setOffline(true);
  await stepOut();
  await site.pass(3 * MINUTE + 10 * SECOND, MINUTE);
  await see(page, 'Connection lost. Trying again.');
  await see(page, 'This is how things stood at 08:00, 3 min ago.');
  await pin(page, 'José Peña, On post').waitFor();

  await page.context().setOffline(false);
  await pin(page, 'José Peña, Outside AOR').waitFor();
  await seeNo(page, 'Connection lost');
});

test('counts filter, search ignores accents, and a cluster opens to its guards', async () => {
  const { agency, page } = await watchForTest('desk');
  const center = offsetBy(POST_CENTER, 6000, 0);
  const depot = await agency.addPost({
    name: 'Taguig Depot',
    client: 'Luzon Logistics',
    center,
  });
  for (const fullName of ['Liza Ramos', 'Noel Garcia']) {
    await agency.addShift({
      guard: await agency.addGuard({ fullName }),
      post: depot,
      startAt: at('07:55'),
    });
  }
  await pin(page, 'Not clocked in: 2 guards').waitFor();

  const search = 'Guard, post or client';
  await fill(page, search, ' PENA ');
  await seeNo(page, 'Liza Ramos');
  await see(page, 'José Peña');
  await fill(page, search, 'luzon');
  await see(page, 'Liza Ramos');
  await seeNo(page, 'José Peña');
  await fill(page, search, 'nobody');
  await press(page, 'Show everyone');

  await page.getByRole('checkbox', { name: '1 On post' }).click();
  await seeNo(page, 'Liza Ramos');
  await page.getByRole('checkbox', { name: '1 On post' }).click();

  await pin(page, 'Not clocked in: 2 guards').click();
  await pin(page, 'José Peña').waitFor({ state: 'detached' });
  await pin(page, 'Not clocked in: 2 guards').click();
  await press(page, /^Noel Garcia/);
  await page.getByRole('region', { name: 'Noel Garcia' }).waitFor();
});

test('a commander extends a shift, then ends the duty and moves the guard at once', async () => {
  const { agency, commander, guard, shift, page } = await watchForTest('phone');
  await agency.addPost({ name: 'Ayala Bank' });
  await press(page, /^José Peña On post until 14:00/);
  await press(page, 'Extend shift');
  await page.getByRole('radio', { name: '+2 h' }).click();
  await press(page, 'Extend');
  await see(page, '06:00–16:00');

  await press(page, 'End duty');
  await page.getByRole('switch', { name: 'Move to another post' }).click();
  await pick(page, 'New post', 'Ayala Bank');
  await see(page, 'The way there is not lateness.');
  await press(page, 'End and move');
  await fill(page, 'Reason', 'The bank has nobody.');
  await press(page, 'End and move');
  await see(page, 'José Peña is moved');
  await see(page, 'Moved at 08:00, rostered here until 16:00.');
  await see(page, /^On the way, moved at 08:0\d/);
  await see(page, '1 post is unmanned');
  await openTab(page, 'Roster');
  await pick(page, 'Post', shift.postName);
  await press(page, /^José Peña 06:00–08:0\d Moved The bank has nobody/);
  await see(page, 'Reason: The bank has nobody.');

  const ended = await commander.call(shiftCalls.get, {
    params: { id: shift.id },
  });
  expect(ended).toMatchObject({ status: 'completed', closedBy: 'commander' });
  expect((await guard.call(dutyCalls.myShift)).shift).toMatchObject({
    postName: 'Ayala Bank',
    startAt: ended.closedAt,
    endAt: toIso(at('16:00')),
  });
});

test('a guard on weak GPS is shown with how far off it is, and flagged once that is far', async () => {
  const { site, phone, page } = await watchForTest('desk');
  await site.pass(5 * MINUTE, 5 * MINUTE);
  await phone.send(phone.pings(at('08:01'), at('08:05'), FIXES.near));
  await see(page, 'Weak GPS for 4 min: 240 m outside, ±700 m');
  await see(page, '1 on post');

  for (const from of [at('08:06'), at('08:12')]) {
    await site.pass(6 * MINUTE, 6 * MINUTE);
    await phone.send(phone.pings(from, from + 5 * MINUTE, FIXES.far));
  }
  await see(page, 'May be away: 8.9 km outside, ±51 m');
  await see(page, 'Unconfirmed');
  await press(page, /^Alarm: Probably away/);
  await see(page, 'too far from the post for its error to explain');
  await see(page, /^8\.9 km$/);
});

test('a post whose guard left early is unmanned until the shift’s end, and takes a reliever', async () => {
  const { site, agency, phone, page } = await watchForTest('phone');
  await agency.addGuard({ fullName: 'Ana Cruz' });
  await phone.clockOut();
  await see(page, '1 post is unmanned');
  await see(page, 'Clocked out at 08:00, rostered until 14:00.');

  await press(page, /^Send reliever:/);
  await pick(page, 'Reliever', 'Ana Cruz');
  await page.getByRole('radio', { name: 'Sick' }).click();
  await press(page, 'Send reliever');
  await see(page, 'Ana Cruz was sent.');
  await see(page, 'Due at 08:30');
  await seeNo(page, 'Send reliever');
  await see(page, '1 post is unmanned');

  await site.pass(361 * MINUTE, 361 * MINUTE);
  await see(page, 'Nobody on duty');
});

test('a guard who is outside before the start is not deducted from, and leaves no post unmanned', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest();
  const shift = await agency.addShift({ guard, post, startAt: at('06:25') });
  const phone = testPhone(server, guard, shift);
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:20'), OUTSIDE);
  const page = await site.open({ as: commander });
  await see(page, 'Starts soon');
  await press(page, /Outside, not due until 06:25/);
  await see(page, 'Nothing is deducted before the shift starts.');
  await seeNo(page, 'being deducted');

  await site.pass(5 * MINUTE, 5 * MINUTE);
  await see(page, 'This time is being deducted.');
  await see(page, '1 post is unmanned');
});

test.each(['phone', 'desk'] as const)(
  'closing a guard’s sheet leaves the list where it was, at %s size',
  async size => {
    const { agency, page } = await watchForTest(size);
    for (let count = 0; count < 30; count++) {
      await agency.addPost({ name: `Annex ${30 - count}` });
    }
    await see(page, /^Annex 1$/);
    const row = page.getByRole('button', { name: /^José Peña On post/ });
    await page.mouse.move(340, 660);
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 5000);
        return row.count();
      })
      .toBe(1);
    await row.hover();
    const place = await row.boundingBox();
    await row.click();
    await see(page, 'Breach history');
    expect(await shown(page, 'Nobody on duty').count()).toBe(0);
    await press(page, 'Back to all posts');
    expect(await row.boundingBox()).toEqual(place);
  },
);
