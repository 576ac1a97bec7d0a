import { dutyCalls } from '@guard/core/api/duty';
import { offsetBy } from '@guard/core/geofence/distance';
import { DAY, HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { launchApp, type LaunchedApp } from '../../testing/launchApp';
import { fakePhone, type PhoneSettings } from '../../testing/native/fakePhone';
import type { World } from '../../testing/world';
import {
  CENTER,
  clock,
  openGuardApp,
  manila,
  outsideBy,
} from './testing/openGuardApp';

const button = ({ screen }: LaunchedApp, name: string) =>
  screen.getByRole('button', { name });

/** Changes the phone and waits for its next fix. */
async function move(app: LaunchedApp, change: Partial<PhoneSettings>) {
  await app.after(() => fakePhone.set(change));
  await app.pass(6 * SECOND);
}

/** Kills the app, and opens it again at `instant`. */
async function reopenAt(world: World, app: LaunchedApp, instant: number) {
  app.kill();
  jest.advanceTimersByTime(instant - world.now());
  await world.server.app.runDue();
  return launchApp(world);
}

test('acceptance check 2: clock-in outside the AOR', async () => {
  const { app } = await openGuardApp({ phone: { position: outsideBy(300) } });

  expect(button(app, 'Clock In, 300 m away')).toBeDisabled();
  expect(app.screen.getByText('300 m')).toBeVisible();
  expect(app.screen.getByText('300 m outside AOR')).toBeVisible();
  expect(app.screen.getByText('Go west to reach your post.')).toBeVisible();
});

test('the way back to a polygon leads to its nearest edge', async () => {
  const corners = [
    [-200, -30],
    [200, -30],
    [200, 30],
    [-200, 30],
  ] as const;
  const { app } = await openGuardApp({
    post: {
      shape: 'polygon',
      polygon: corners.map(([east, north]) => offsetBy(CENTER, east, north)),
    },
    phone: { position: offsetBy(CENTER, 150, 75) },
  });

  expect(app.screen.getByText('45 m outside AOR')).toBeVisible();
  expect(app.screen.getByText('Go south to reach your post.')).toBeVisible();
});

test('Home goes from too early, through each GPS trouble, to ready', async () => {
  const { app } = await openGuardApp({
    startsIn: 31 * MINUTE,
    phone: { position: null },
  });
  const { screen } = app;
  expect(screen.getByText('Clock-in opens at 06:01')).toBeVisible();
  expect(button(app, 'Clock In')).toBeDisabled();

  await app.pass(MINUTE + SECOND);
  expect(screen.getByText('Finding your position')).toBeVisible();

  await move(app, { position: CENTER, accuracyM: 85 });
  expect(
    screen.getByText(
      'Accuracy is 85 m; 50 m is needed. Step to a door or window.',
    ),
  ).toBeVisible();
  expect(button(app, 'Clock In')).toBeDisabled();

  await move(app, { locationOn: false, accuracyM: 10 });
  await app.pass(MINUTE);
  expect(screen.getByText('Turn Location on')).toBeVisible();

  await move(app, { locationOn: true });
  await app.pass(15 * SECOND);
  expect(screen.getByText('Ready to clock in')).toBeVisible();
  expect(button(app, 'Clock In')).toBeEnabled();
});

test('with no shift Home lists the next ones, and shows a roster change on reconnecting', async () => {
  const { world, app, guard, post } = await openGuardApp({ startsIn: 3 * DAY });
  expect(app.screen.getByText('No shift now')).toBeVisible();
  expect(
    app.screen.getByText('Your next is Thu, Jan 21 at 06:00.'),
  ).toBeVisible();
  expect(app.screen.getByText('06:00–14:00')).toBeVisible();

  await move(app, { radio: 'airplane' });
  await world.agency.addShift({ guard, post });
  await move(app, { radio: 'online' });

  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
});

test('a first start with no signal says so, and can be retried', async () => {
  const { app } = await openGuardApp({ phone: { radio: 'portal' } });
  expect(app.screen.getByText('Your shifts have not loaded')).toBeVisible();

  fakePhone.radio = 'online';
  await app.press('Try again');

  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
});

test('a shift with no clock-in shows as missed', async () => {
  const { world, app } = await openGuardApp();

  const later = await reopenAt(world, app, manila('2027-01-18 14:05'));

  expect(later.screen.getByText('This shift has no clock-in')).toBeVisible();
  expect(button(later, 'Clock In')).toBeDisabled();
});

test('with no signal the banner counts down outside, then says that time is deducted', async () => {
  const { app } = await openGuardApp();
  const { screen } = app;
  await clock(app, 'In');
  await move(app, { radio: 'airplane' });
  await app.pass(3 * MINUTE);
  expect(
    screen.getByText('You are on post. Your time is counting.'),
  ).toBeVisible();
  expect(screen.getAllByText('3 min')).toHaveLength(2);
  expect(screen.getByText('06:03')).toBeVisible();

  await move(app, { position: outsideBy(120) });
  expect(screen.getByText('Outside AOR')).toBeVisible();
  expect(screen.getByText('Go 120 m west')).toBeVisible();
  expect(screen.getByText(/^1(1\d|20) s to get back$/)).toBeVisible();
  expect(button(app, 'Clock Out, 120 m away')).toBeDisabled();

  await app.pass(130 * SECOND);
  expect(screen.getByText('This time is being deducted.')).toBeVisible();

  await move(app, { position: CENTER, accuracyM: 700 });
  await app.pass(30 * SECOND);
  expect(
    screen.getByText('At your post, step to a door or window'),
  ).toBeVisible();
  expect(screen.queryByText(/120 m/)).toBeNull();

  await move(app, { accuracyM: 8 });
  expect(screen.queryByText(/Outside AOR|GPS is weak/)).toBeNull();
});

test('the banner tells when tracking has stopped, and opens Permission Fix', async () => {
  const { app } = await openGuardApp();
  await clock(app, 'In');

  await move(app, { position: null });
  await app.pass(4 * MINUTE);

  expect(app.screen.getByText('Tracking has stopped')).toBeVisible();
  await app.press('Fix this');
  expect(app.screen.getByText('Permission Fix')).toBeVisible();
});

test('a restart after midnight with no network shows the active shift and resumes tracking', async () => {
  const { world, app } = await openGuardApp({
    now: manila('2027-01-18 19:00'),
    lasts: 12 * HOUR,
  });
  await clock(app, 'In');
  fakePhone.set({ radio: 'airplane' });

  const night = await reopenAt(world, app, manila('2027-01-19 00:05'));
  await night.pass(2 * MINUTE + 10 * SECOND);

  expect(night.screen.getByText('19:00–07:00')).toBeVisible();
  expect(night.screen.getByText('5 h 7 min')).toBeVisible();
  expect(button(night, 'Clock Out')).toBeEnabled();
  expect(button(night, '3 unsent')).toBeVisible();
});

test('a handover is one clock-in, and the header stays on duty', async () => {
  const { world, app, guard, post, storedShift } = await openGuardApp();
  await clock(app, 'In');
  const startAt = manila('2027-01-18 14:00');
  await world.agency.addShift({ guard, post, startAt });
  const later = await reopenAt(world, app, startAt - 20 * SECOND);
  const { getByText, queryAllByText } = later.screen;
  expect(getByText('Clock in to your next shift')).toBeVisible();
  expect(getByText('In 06:00')).toBeVisible();

  await clock(later, 'In');
  expect(getByText(/closes by itself at 14:00/)).toBeVisible();
  await later.pass(25 * SECOND);

  expect(getByText('In 13:59')).toBeVisible();
  expect(queryAllByText(/clock.out/i).length).toBe(0);
  expect((await storedShift()).closedBy).toBe('handover');
});

test('a guard who is moved is shown the way, and that it is not lateness', async () => {
  const { world, app, shift } = await openGuardApp();
  await clock(app, 'In');
  const post = await world.agency.addPost({
    name: 'East Gate',
    center: outsideBy(900),
  });
  await world.agency.commander.call(dutyCalls.end, {
    params: { id: shift.id },
    body: {
      note: 'Short there',
      moveTo: { postId: post.id, endAt: shift.endAt },
    },
  });

  await app.pass(70 * SECOND);

  expect(app.screen.getByText('Go to East Gate')).toBeVisible();
  expect(
    app.screen.getByText(/900 m east\. Clock in by 08:00: .* not lateness/),
  ).toBeVisible();
});

test('a duty that the commander ends says so', async () => {
  const { world, app, shift } = await openGuardApp();
  await clock(app, 'In');
  await world.agency.commander.call(dutyCalls.end, {
    params: { id: shift.id },
    body: { note: 'Relieved early' },
  });

  await app.pass(70 * SECOND);

  expect(app.screen.getByText('Your commander ended this duty')).toBeVisible();
});

test('Home warns before unsent attendance is 24 hours old', async () => {
  const { world, app } = await openGuardApp();
  await move(app, { radio: 'airplane' });
  await clock(app, 'In');

  const night = await reopenAt(world, app, manila('2027-01-19 01:00'));
  expect(night.screen.getByText('Find signal before 06:00')).toBeVisible();

  const late = await reopenAt(world, night, manila('2027-01-19 06:30'));
  expect(late.screen.getByText(/over 24 hours old/)).toBeVisible();
});
