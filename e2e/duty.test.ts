import { evidenceCalls } from '@guard/core/api/evidence';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { offsetBy } from '@guard/core/geofence/distance';
import { HOUR, MINUTE } from '@guard/core/time/units';
import { expect, test } from 'vitest';
import { POST_CENTER } from '../server/testing/testAgency';
import { manila } from '../server/testing/testServer';
import {
  choose,
  clockIn,
  clockOut,
  finishFirstRun,
  goInside,
  passBiometricCheck,
  setSwitch,
  withControls,
} from './steps/guardPhone';
import { press, see, seeNo } from './support/see';
import {
  agencySiteForTest,
  type OpenOptions,
  type SiteOptions,
} from './support/site';

async function guardWithShift(options?: SiteOptions, look?: OpenOptions) {
  const world = await agencySiteForTest(options);
  const { site, agency, admin, guard, post } = world;
  const shift = await agency.addShift({ guard, post });
  const page = await site.open({ as: guard, size: 'phone', ...look });
  if (options?.demo !== false) {
    await finishFirstRun(page);
  }
  const params = { id: shift.id };
  return {
    ...world,
    page,
    status: async () => (await admin.call(shiftCalls.get, { params })).status,
    events: async () =>
      (await admin.call(evidenceCalls.events, { params })).items,
  };
}

test('acceptance check 1: clock-in inside the AOR', async () => {
  const { page, status, events } = await guardWithShift();
  await see(page, 'Ready to clock in');

  await clockIn(page);

  expect(await status()).toBe('active');
  expect(await events()).toMatchObject([{ kind: 'clock_in', insideAor: true }]);

  // The second sample selfie differs from the first, or it would be refused.
  await clockOut(page);
  await see(page, 'Shift done');
  expect(await status()).toBe('completed');
});

test('acceptance check 2: clock-in outside the AOR', async () => {
  const { site, agency, guard } = await agencySiteForTest();
  const here = await agency.addPost();
  const now = site.server.clock.now();
  const first = await agency.addShift({
    guard,
    post: here,
    startAt: now,
    endAt: now + HOUR,
  });
  const page = await site.open({ as: guard, size: 'phone' });
  await finishFirstRun(page);
  await see(page, 'Ready to clock in');

  // The guard stays put while the shift moves to a circle whose edge is 300 m away.
  await agency.admin.call(shiftCalls.cancel, {
    params: { id: first.id },
    body: {},
  });
  const post = await agency.addPost({ center: offsetBy(POST_CENTER, 0, 400) });
  await agency.addShift({ guard, post });
  await page.reload();

  await see(page, '300 m outside AOR');
  await see(page, 'Go north');
  const button = page.getByRole('button', { name: /^Clock In/ });
  expect(await button.isDisabled()).toBe(true);
  expect(await button.innerText()).toContain('300 m');

  await goInside(page);
  await expect.poll(() => button.isEnabled()).toBe(true);
});

test('acceptance check 5: biometric cancelled', async () => {
  const { page, events } = await guardWithShift();
  await choose(page, 'Cancelled');

  await press(page, 'Clock In');

  await see(page, 'Biometric check cancelled. Nothing was saved.');
  await see(page, 'Ready to clock in');
  expect(await events()).toEqual([]);
});

test('acceptance check 6: offline clock-in', async () => {
  const { site, server, page, events } = await guardWithShift();
  await setSwitch(page, 'Airplane mode', true);
  const before = server.clock.now();
  await clockIn(page);
  const after = server.clock.now();
  await see(page, '1 unsent');
  await site.pass(5 * MINUTE, MINUTE);
  expect(await events()).toEqual([]);

  await setSwitch(page, 'Airplane mode', false);

  await seeNo(page, 'unsent');
  const [event] = await events();
  expect(event).toMatchObject({ kind: 'clock_in', queuedOffline: true });
  expect(Date.parse(event!.at)).toBeGreaterThan(before - 2000);
  expect(Date.parse(event!.at)).toBeLessThan(after + 2000);
});

test('acceptance check 11: location permission denied', async () => {
  const { page } = await guardWithShift({}, { size: 'desk' });
  await setSwitch(page, 'Precise location', false);

  await page.reload();

  await see(page, 'Permission Fix');
  await see(page, 'Location is needed to clock in');
  await setSwitch(page, 'Precise location', true);
  await see(page, 'Ready to clock in');
});

test('a double click makes one event', async () => {
  const { page, events } = await guardWithShift();
  await press(page, 'Clock In');
  await press(page, 'Take selfie');

  await page.getByRole('button', { name: 'Confirm Clock In' }).dblclick();

  await see(page, 'You are clocked in.');
  await seeNo(page, 'Biometric Check');
  expect(await events()).toHaveLength(1);
});

test('tapping the simulated map moves the guard, and mock GPS does not count', async () => {
  const { page, status } = await guardWithShift({}, { size: 'desk' });
  await withControls(page, controls =>
    controls
      .getByRole('group', { name: 'Simulated position' })
      .click({ position: { x: 12, y: 110 } }),
  );
  await see(page, 'Go east');

  await goInside(page);
  await setSwitch(page, 'Mock GPS', true);
  await see(page, 'A mock location is on');
  await passBiometricCheck(page, 'In');

  await see(page, 'That did not count');
  expect(await status()).toBe('scheduled');
});

test("a phone set to Dubai time shows a 07:00 shift on the 16th in the agency's time and period", async () => {
  const { page, guard } = await guardWithShift(
    { now: manila('2027-01-16 07:00') },
    { timezoneId: 'Asia/Dubai' },
  );
  await see(page, '07:00–15:00');
  await see(page, 'Sat, Jan 16');
  await clockIn(page);
  await clockOut(page);

  await page.getByRole('tab', { name: 'My Timesheet' }).click();

  await see(page, 'Jan 16–31');
  await see(page, /^16$/);
  const { items } = await guard.call(periodCalls.list);
  expect(items[0]).toMatchObject({ startDate: '2027-01-16' });
});

test('an ordinary browser shows shifts and the timesheet, and no way to clock in', async () => {
  const { page } = await guardWithShift({ demo: false });

  await see(page, 'Clock in from the phone app');
  await see(page, '06:00–14:00');
  await seeNo(page, 'Simulated phone');
  expect(await page.getByRole('button', { name: /Clock/ }).count()).toBe(0);
  await page.getByRole('tab', { name: 'My Timesheet' }).click();
  await see(page, 'Jan 16–31');
});
