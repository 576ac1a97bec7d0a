import { claimCalls } from '@guard/core/api/claims';
import { dutyCalls } from '@guard/core/api/duty';
import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { launchApp } from '../../testing/launchApp';
import { fakePhone } from '../../testing/native/fakePhone';
import { clock, openGuardApp } from './testing/openGuardApp';

test('after a gap Home says what was lost and why, with no signal too, and takes a claim', async () => {
  const { world, app, shift } = await openGuardApp({
    phone: { battery: 0.02 },
  });
  await clock(app, 'In');
  await app.pass(65 * SECOND);
  app.kill();
  world.reboot(25 * MINUTE);
  fakePhone.set({ radio: 'airplane', battery: 0.4 });

  const later = await launchApp(world);

  expect(later.screen.getByText('25 min was not verified')).toBeVisible();
  expect(
    later.screen.getByText(/from 06:01 to 06:26\. Battery died at 2%\./),
  ).toBeVisible();

  await later.after(() => fakePhone.set({ radio: 'online' }));
  await later.press('Claim this time');
  await later.press('Send claim');

  const params = { id: shift.id };
  expect(
    (await world.agency.hr.call(claimCalls.list, { params })).items,
  ).toMatchObject([
    { source: 'guard', minutes: 25, reason: 'Battery died at 2%' },
  ]);
  expect(later.screen.queryAllByText(/was not verified/).length).toBe(0);
});

test('an open timesheet and statement follow the upload of a backlog', async () => {
  const { app } = await openGuardApp({ startsIn: -59 * MINUTE, lasts: HOUR });
  const { queryAllByText, getByText } = app.screen;
  const holdEvents = (isHeld: boolean) =>
    fakePhone.set({
      intercept: ({ path }) =>
        isHeld && path === '/attendance-events'
          ? { status: 503, body: { message: 'Busy.', code: 'busy' } }
          : undefined,
    });
  holdEvents(true);
  await clock(app, 'In');
  await app.pass(MINUTE, MINUTE);
  await clock(app, 'Out');
  await app.press('My Timesheet', 'tab');
  expect(getByText(/evidence that is not sent yet/)).toBeVisible();
  await app.press(/Scheduled 05:01/);
  expect(getByText('Missed')).toBeVisible();

  holdEvents(false);
  await app.after(require('../../services/outbox/outbox').sendNow);

  expect(getByText(/^Completed · In 06:00/)).toBeVisible();
  expect(queryAllByText(/Missed$|not sent yet|No pings/).length).toBe(0);
  await app.press('Back');
  expect(getByText(/^1 min · ₱/)).toBeVisible();
});

test('the header shows no Out time when nobody clocked out', async () => {
  const { world, app, shift } = await openGuardApp();
  await clock(app, 'In');
  await world.agency.commander.call(dutyCalls.end, {
    params: { id: shift.id },
    body: { note: 'Sent home' },
  });

  await app.pass(70 * SECOND);

  expect(app.screen.getByText('In 06:00 · Closed')).toBeVisible();
  expect(app.screen.queryByLabelText(/rejected/)).toBeNull();
});

test('verified time never reads as more than elapsed time', async () => {
  const { app } = await openGuardApp();
  await app.pass(400);
  await clock(app, 'In');
  await app.pass(28 * SECOND);
  const minutesOf = (name: string) =>
    app
      .within(app.screen.getByText(name).parent!.parent!.parent!)
      .getByText(/min$/).props.children;

  for (let step = 0; step < 8; step++) {
    await app.pass(100);
    expect(minutesOf('Verified so far') <= minutesOf('Elapsed')).toBe(true);
  }
  expect(minutesOf('Verified so far')).toBe('1 min');
});

test.each([
  ['no fingerprint', { biometric: 'not_enrolled' as const }],
  ['a mock location', { mocked: true }],
])(
  'with %s Home does not say that the guard can clock in',
  async (_, phone) => {
    const { app } = await openGuardApp({ phone });
    await app.after(() => fakePhone.set({ radio: 'airplane' }));

    expect(app.screen.getByText('You cannot clock in yet')).toBeVisible();
    expect(app.screen.queryByText(/Ready to|can still clock/)).toBeNull();
  },
);

test('with Location off, Fix this leads to the switch, and only paid time is said to be deducted', async () => {
  const { app } = await openGuardApp({
    startsIn: 2 * MINUTE,
    phone: { os: 'android' },
  });
  await clock(app, 'In');
  await app.after(() => fakePhone.set({ locationOn: false }));
  await app.pass(MINUTE, MINUTE);
  expect(app.screen.getByText('Turn Location on.')).toBeVisible();
  await app.pass(2 * MINUTE, MINUTE);
  expect(app.screen.getByText(/Turn Location on.*deducted/)).toBeVisible();

  await app.press('Fix this');
  await app.press('Open Location settings');

  expect(fakePhone.settingsOpened).toEqual([
    'android.settings.LOCATION_SOURCE_SETTINGS',
  ]);
});

test('an old rejection does not hide the unsent count', async () => {
  const { app } = await openGuardApp();
  await clock(app, 'In');
  const body = { message: 'Too large.', code: 'too_large' };
  fakePhone.set({
    intercept: ({ path }) =>
      path === '/pings' ? { status: 413, body } : undefined,
  });
  await app.pass(65 * SECOND);

  await app.after(() => fakePhone.set({ radio: 'airplane' }));
  await app.pass(2 * MINUTE, MINUTE);

  expect(app.screen.getByLabelText('2 unsent, 1 rejected')).toBeVisible();
});

test('a late guard can explain the missed clock-in', async () => {
  const { world, app } = await openGuardApp({ startsIn: -20 * MINUTE });
  await clock(app, 'In');

  await app.press('My Timesheet', 'tab');
  await app.press(/See the time so far/);
  await app.press('Explain');
  await app.type('What happened?', 'The road was flooded');
  await app.press('Send');

  expect((await world.agency.hr.call(flagCalls.list)).items).toMatchObject([
    { kind: 'missed_clock_in', explanation: 'The road was flooded' },
  ]);
});

test('Home tells of a cancelled shift, and of its refused clock-in until the guard clocks again', async () => {
  const { world, app, guard, post, shift } = await openGuardApp();
  const { getByText, queryAllByText } = app.screen;
  await app.after(() => fakePhone.set({ radio: 'airplane' }));
  const params = { id: shift.id };
  await world.agency.commander.call(shiftCalls.cancel, { params, body: {} });
  await world.agency.addShift({ guard, post });
  await clock(app, 'In');
  await app.pass(65 * SECOND, MINUTE);

  await app.after(() => fakePhone.set({ radio: 'online' }));
  expect(getByText('Your shift was cancelled')).toBeVisible();
  expect(getByText(/goes to HR as a claim/)).toBeVisible();

  await clock(app, 'In');
  await app.press('Dismiss');
  expect(queryAllByText(/not accepted|was cancelled/).length).toBe(0);
});
