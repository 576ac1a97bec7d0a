import { evidenceCalls } from '@guard/core/api/evidence';
import { flagCalls } from '@guard/core/api/flags';
import { shiftCalls } from '@guard/core/api/shifts';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { launchApp } from '../../testing/launchApp';
import { fakePhone } from '../../testing/native/fakePhone';
import { CENTER, clock, openGuardApp, outsideBy } from './testing/openGuardApp';

const camera =
  (): typeof import('../../testing/native/visionCamera').fakeCamera =>
    require('react-native-vision-camera').fakeCamera;

test('acceptance check 1: clock-in inside the AOR', async () => {
  const { world, app, storedShift, storedEvents } = await openGuardApp();
  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
  camera().bytesPerPixel = 0.5;

  await clock(app, 'In');

  expect(app.screen.getByText('You are clocked in.')).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Clock Out' })).toBeEnabled();
  expect((await storedShift()).status).toBe('active');
  const events = await storedEvents();
  expect(events).toMatchObject([
    {
      kind: 'clock_in',
      insideAor: true,
      biometricOk: true,
      queuedOffline: false,
    },
  ]);
  expect(camera().opened).toEqual(['front']);
  const selfie = await world.agency.hr.call(evidenceCalls.selfie, {
    params: { id: events[0]!.id },
  });
  expect(selfie.length).toBeGreaterThan(50_000);
  expect(selfie.length).toBeLessThanOrEqual(60_000);
});

test('acceptance check 5: biometric cancelled', async () => {
  const { app, storedEvents } = await openGuardApp({
    phone: { biometric: 'cancelled' },
  });

  await app.press('Clock In');

  expect(
    app.screen.getByRole('alert', { name: /Biometric check cancelled/ }),
  ).toBeOnTheScreen();
  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
  expect(camera().opened).toEqual([]);
  expect(await storedEvents()).toEqual([]);
});

test('acceptance check 6: offline clock-in', async () => {
  const { world, app, storedEvents } = await openGuardApp();
  await app.after(() => fakePhone.set({ radio: 'airplane' }));
  const before = world.now();
  await clock(app, 'In');
  const after = world.now();

  expect(app.screen.getByText(/saved on this phone/)).toBeOnTheScreen();
  await app.press('1 unsent');
  expect(app.screen.getByText('Jan 18, 06:00')).toBeVisible();
  await app.pass(5 * MINUTE);
  expect(await storedEvents()).toEqual([]);

  await app.after(() => fakePhone.set({ radio: 'online' }));

  expect(app.screen.getByText('Everything is sent')).toBeVisible();
  const [event] = await storedEvents();
  expect(event).toMatchObject({ kind: 'clock_in', queuedOffline: true });
  expect(Date.parse(event!.at)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(event!.at)).toBeLessThanOrEqual(after);
});

test('each failure gives its own message and saves nothing', async () => {
  const { app, storedEvents } = await openGuardApp({
    phone: { os: 'android' },
  });
  const expectToast = (name: RegExp) => {
    expect(app.screen.getAllByRole('alert', { name })).not.toEqual([]);
    expect(app.screen.queryByText('Biometric Check')).toBeNull();
  };
  for (const [biometric, message] of [
    ['failed', /not recognised/],
    ['locked_out', /Too many tries/],
    ['not_enrolled', /no fingerprint or face set up.*Contact HR/],
    ['no_hardware', /no fingerprint or face sensor.*Contact HR/],
    ['unavailable', /did not answer/],
  ] as const) {
    fakePhone.set({ biometric });
    await app.press('Clock In');
    expectToast(message);
  }
  fakePhone.set({ biometric: 'passed' });

  await app.press('Clock In');
  await app.press('Take selfie');
  await app.press('Back');
  expectToast(/You left before the last step/);

  camera().busy = true;
  await app.press('Clock In');
  expectToast(/front camera did not work/);

  fakePhone.permissions.camera = 'blocked';
  await app.press('Clock In');
  expectToast(/camera is not allowed, so there is no selfie/);

  expect(await storedEvents()).toEqual([]);
  expect(app.screen.queryByRole('button', { name: /unsent/ })).toBeNull();
});

test('a double tap at every step makes one prompt and one event', async () => {
  const { app, storedEvents } = await openGuardApp();
  for (const name of ['Clock In', 'Take selfie', 'Confirm Clock In']) {
    const button = app.screen.getByRole('button', { name });
    await app.after(() => {
      app.fireEvent.press(button);
      app.fireEvent.press(button);
    });
  }

  expect(fakePhone.biometricPrompts).toBe(1);
  expect(
    fakePhone.requests.filter(({ path }) => path === '/attendance-events'),
  ).toHaveLength(1);
  expect(await storedEvents()).toHaveLength(1);
  expect(app.screen.getByText('You are clocked in.')).toBeOnTheScreen();
});

test('a weak fix can improve for two minutes without a new selfie', async () => {
  const { app, storedEvents } = await openGuardApp();
  const confirm = () =>
    app.screen.getByRole('button', { name: 'Confirm Clock In' });
  await app.press('Clock In');
  await app.after(() => fakePhone.set({ accuracyM: 140 }));
  await app.press('Take selfie');
  await app.pass(50 * SECOND);
  expect(
    app.screen.getByText(/Accuracy is 140 m; 50 m is needed/),
  ).toBeVisible();

  await app.after(() => fakePhone.set({ accuracyM: 50.2 }));
  await app.pass(50 * SECOND);
  expect(app.screen.getByText(/Accuracy is 51 m/)).toBeVisible();
  expect(confirm()).toBeDisabled();

  await app.after(() => fakePhone.set({ accuracyM: 20 }));
  await app.pass(10 * SECOND);
  await app.press('Confirm Clock In');
  expect(fakePhone.biometricPrompts).toBe(1);
  expect(await storedEvents()).toMatchObject([{ accuracyM: 20 }]);
});

test('after two minutes at any step the check starts again', async () => {
  const { app, storedEvents } = await openGuardApp();
  await app.press('Clock In');
  await app.pass(2 * MINUTE + 2 * SECOND);
  await app.press('Start again');
  await app.press('Take selfie');
  await app.pass(2 * MINUTE + 2 * SECOND);
  expect(app.screen.getByText('Two minutes have passed')).toBeVisible();
  expect(await storedEvents()).toEqual([]);

  await app.press('Start again');
  await app.press('Take selfie');
  await app.press('Confirm Clock In');
  expect(fakePhone.biometricPrompts).toBe(3);
  expect(await storedEvents()).toHaveLength(1);
});

test('the screen is the light for the selfie, which can be retaken before it is sent', async () => {
  const { app } = await openGuardApp();
  const picture = () =>
    app.screen.getByLabelText('Your selfie').props.source.uri;
  await app.press('Clock In');
  expect(app.screen.getByText(/Cap off/)).toBeVisible();
  expect(fakePhone.brightness).toBe(1);
  await app.press('Take selfie');
  expect(fakePhone.brightness).toBe(0.2);
  const first = picture();

  await app.pass(MINUTE);
  await app.press('Retake');
  await app.press('Take selfie');
  expect(fakePhone.biometricPrompts).toBe(1);
  await app.pass(MINUTE);
  await app.press('Retake');
  await app.press('Take selfie');
  expect(fakePhone.biometricPrompts).toBe(2);
  const last = picture();
  await app.press('Confirm Clock In');

  const sent = fakePhone.requests.filter(
    ({ path }) => path === '/attendance-events',
  );
  expect(last).not.toBe(first);
  expect(
    sent.map(({ body }) => `data:image/jpeg;base64,${body.selfieBase64}`),
  ).toEqual([last]);
});

test('walking out before the last step blocks it until the guard is back', async () => {
  const { app } = await openGuardApp();
  const confirm = () =>
    app.screen.getByRole('button', { name: 'Confirm Clock In' });
  await app.press('Clock In');
  await app.press('Take selfie');

  fakePhone.set({ position: outsideBy(40) });
  await app.pass(5 * SECOND);
  expect(app.screen.getByText('40 m outside AOR')).toBeVisible();
  expect(confirm()).toBeDisabled();

  fakePhone.set({ position: CENTER });
  await app.pass(5 * SECOND);
  expect(confirm()).toBeEnabled();
});

test('a mocked fix is sent and flagged, and the guard is told that it did not count', async () => {
  const { world, app, storedShift, storedEvents } = await openGuardApp({
    phone: { mocked: true },
  });
  expect(app.screen.getByText('A mock location is on')).toBeVisible();

  await clock(app, 'In');

  expect(app.screen.getByText(/That did not count/)).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: 'Clock In' })).toBeEnabled();
  expect(await storedEvents()).toMatchObject([{ insideAor: false }]);
  expect((await storedShift()).status).toBe('scheduled');
  const flags = await world.agency.commander.call(flagCalls.list);
  expect(flags.items).toMatchObject([{ kind: 'mock_location' }]);
});

test('an offline clock-in that the server refuses is shown with the reason', async () => {
  const { world, app, shift } = await openGuardApp();
  await app.after(() => fakePhone.set({ radio: 'airplane' }));
  await clock(app, 'In');
  await world.agency.commander.call(shiftCalls.cancel, {
    params: { id: shift.id },
    body: {},
  });

  await app.after(() => fakePhone.set({ radio: 'online' }));
  await app.press('1 rejected');

  expect(app.screen.getByText(/cancelled/)).toBeVisible();
  await app.press('Dismiss Clock-in');
  expect(app.screen.getByText('Everything is sent')).toBeVisible();
});

test('an early clock-out says what will go unpaid', async () => {
  const { app, storedShift } = await openGuardApp();
  await clock(app, 'In');
  await app.press('Clock Out');
  await app.press('Take selfie');
  expect(app.screen.getByText('Your shift ends at 14:00')).toBeVisible();
  expect(
    app.screen.getByText(/last 7 h 59 min will not be paid/),
  ).toBeVisible();

  await app.press('Confirm Clock Out');

  expect(app.screen.getByText('Shift done')).toBeVisible();
  expect((await storedShift()).status).toBe('completed');
});

test('a link to a step that is not due opens Home and no prompt', async () => {
  const { world, app, shift } = await openGuardApp();
  app.kill();

  const { screen } = await launchApp(world, {
    link: `guardattendance://check/${shift.id}/clock_out`,
  });

  expect(screen.getByText('Ready to clock in')).toBeVisible();
  expect(fakePhone.biometricPrompts).toBe(0);
});
