import { flagCalls } from '@guard/core/api/flags';
import { memberCalls } from '@guard/core/api/members';
import { offsetBy } from '@guard/core/geofence/distance';
import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { sampleSelfie } from '../server/demo/sampleSelfie';
import { at } from '../server/testing/shiftForTest';
import { POST_CENTER } from '../server/testing/testAgency';
import { testPhone } from '../server/testing/testPhone';
import {
  clockIn,
  finishFirstRun,
  goInside,
  walkOutside,
} from './steps/guardPhone';
import { fill, openTab, pick } from './steps/operations';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

test('acceptance check 3: breach flag', async () => {
  const { site, agency, commander, guard, post } = await agencySiteForTest();
  const { fullName } = guard.member;
  await agency.addShift({ guard, post, startAt: at('06:00') });
  const phone = await site.open({ as: guard });
  await finishFirstRun(phone);
  await goInside(phone);
  await clockIn(phone);
  const desk = await site.open({ as: commander });
  await desk.getByRole('button', { name: `${fullName}, On post` }).waitFor();

  await walkOutside(phone);
  await site.pass(60 * SECOND);
  await desk
    .getByRole('button', { name: `${fullName}, Outside AOR` })
    .waitFor();
  expect((await commander.call(flagCalls.list)).items).toEqual([]);

  await site.pass(90 * SECOND);
  await openTab(desk, 'Flags');
  await see(desk, /still going, 2 min so far/);
  const kind = desk
    .getByRole('button', { name: /^AOR breach Open/ })
    .getByText('AOR breach');
  expect(
    await kind.evaluate(
      text => text.ownerDocument.defaultView!.getComputedStyle(text).color,
    ),
  ).toBe('rgb(255, 128, 128)');

  await openTab(desk, 'Live Map');
  await see(desk, 'Unmanned');
  await desk.getByRole('button', { name: `${fullName}, Outside AOR` }).click();
  await see(desk, 'In breach. This time is being deducted.');
});

test('acceptance check 7: missed clock-in', async () => {
  const { site, agency, commander, guard, post } = await agencySiteForTest({
    now: at('06:14'),
  });
  await agency.addShift({ guard, post, startAt: at('06:00') });
  const page = await site.open({ as: commander, size: 'phone' });
  await openTab(page, 'Flags');
  await see(page, 'Nothing to resolve');
  await openTab(page, 'Roster');

  await site.pass(2 * MINUTE, 2 * MINUTE);
  await press(page, /^Alarm: Missed clock-in/);
  await see(page, 'There was no clock-in 15 minutes after the shift started.');
  await press(page, 'Back');
  expect(await page.getByRole('tab', { name: 'Flags' }).innerText()).toContain(
    '1',
  );
  await openTab(page, 'Flags');
  await page
    .getByRole('button', {
      name: `Missed clock-in Open ${guard.member.fullName}`,
    })
    .waitFor();
});

test('a breach is acknowledged and resolved with notes, and says when it still goes on', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest();
  const phone = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post, startAt: at('06:00') }),
  );
  await phone.clockIn();
  await phone.stay(at('06:01'), at('06:05'), {
    ...offsetBy(POST_CENTER, 120, 0),
    accuracyM: 45,
  });
  const page = await site.open({ as: commander, path: 'flags' });
  const by = `${commander.member.fullName}, Jan 18, 06:05`;
  await see(page, 'Possibly GPS error');

  await press(page, /^Acknowledge:/);
  await fill(page, 'Note', 'Calling the guard.');
  await press(page, 'Acknowledge');
  await see(page, `Acknowledged by ${by}`);
  await see(page, 'Note: Calling the guard.');

  await press(page, /^Resolve:/);
  await page.getByRole('radio', { name: 'Yes, it stands' }).click();
  await see(page, 'This may be a GPS error');
  await fill(page, 'Note', '<b>Sent to the gate</b>');
  await press(page, 'Resolve');
  await see(page, 'Nothing to resolve');

  await pick(page, 'State', 'All states');
  await press(page, /^AOR breach Resolved/);
  await see(page, `Resolved by ${by}`);
  await see(page, 'Calling the guard.');
  await see(page, '<b>Sent to the gate</b>');
  await see(page, 'The guard is still outside.');
  await see(page, /^20 m$/);

  await phone.send([phone.ping(server.clock.now())]);
  await see(page, 'lasted 4 min');
  await seeNo(page, 'The guard is still outside.');
});

test('flags load page by page and filter by kind and post; a new phone shows the selfie', async () => {
  const { site, server, agency, hr, commander, guard, post } =
    await agencySiteForTest();
  const depot = await agency.addPost({ name: 'Taguig Depot' });
  const absentee = await agency.addGuard();
  for (let day = 1; day <= 35; day++) {
    await agency.addShift({
      guard: absentee,
      post: depot,
      startAt: at('06:00') - day * 24 * HOUR,
    });
  }
  await hr.call(memberCalls.setReferencePhoto, {
    params: { id: guard.id },
    body: { photoBase64: sampleSelfie() },
  });
  for (const [start, deviceId] of [
    ['05:00', 'own-phone'],
    ['06:00', 'borrowed-phone'],
  ] as const) {
    const shift = await agency.addShift({
      guard,
      post,
      startAt: at(start),
      endAt: at(start) + HOUR,
    });
    await testPhone(server, guard, shift).clockIn({ at: at(start), deviceId });
  }
  const page = await site.open({ as: commander, path: 'flags' });

  await page.getByRole('button', { name: /^New phone/ }).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return page.getByText('Dec 14, 06:15').count();
    })
    .toBe(1);
  await page.mouse.wheel(0, -20_000);

  await pick(page, 'Post', post.name);
  await seeNo(page, 'Taguig Depot');
  await see(page, 'Stale location');
  await pick(page, 'Kind', 'New phone');
  await seeNo(page, 'Stale location');

  await press(page, /^New phone Open/);
  await page.getByRole('img', { name: 'Reference photo' }).waitFor();
  await page.getByRole('img', { name: 'Clock-in, 06:00' }).waitFor();
});

test('a late clock-in and a faked position are told as they were, and a flag’s page says when it is cut off', async () => {
  const { site, server, agency, commander, guard, post } =
    await agencySiteForTest({ now: at('06:17') });
  const shift = await agency.addShift({ guard, post, startAt: at('06:00') });
  const phone = testPhone(server, guard, shift);
  await phone.clockIn();
  await phone.stay(at('06:18'), at('06:19'), { mocked: true });
  const page = await site.open({ as: commander, path: 'flags', size: 'phone' });
  await see(page, 'clocked in 17 min late');

  await press(page, /^Mock location Open/);
  await see(page, 'The phone faked 2 of these positions');
  await seeNo(page, 'Farthest outside');
  await page.context().setOffline(true);
  await see(page, 'Connection lost.');
});
