import { authCalls } from '@guard/core/api/auth';
import { dutyCalls } from '@guard/core/api/duty';
import { MINUTE, SECOND } from '@guard/core/time/units';
import type * as LastShift from '../../server/testing/lastShift';
import { launchApp, type LaunchedApp } from '../testing/launchApp';
import { fakePhone } from '../testing/native/fakePhone';
import { unknownIn } from '../testing/unknownIn';
import { startWorld } from '../testing/world';
import { clock, openGuardApp } from './duty/testing/openGuardApp';

declare const outsideJest: { loadLastShift: () => typeof LastShift };

const rewriteReply = unknownIn(
  ...['kind', 'state', 'status', 'type', 'verdict', 'action', 'closedBy'],
  ...['marks', 'reviewReasons', 'dayType', 'payPeriod', 'cutOff'],
);
const DEDUCTION = 'Brand new from 10:00 to 10:10: 10 min deducted.';
const NO_MEANING = 'Update the app to see what this means.';

function expectShown({ screen }: LaunchedApp, ...texts: (string | RegExp)[]) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
  expect(screen.queryAllByText(/brand_new|undefined|NaN/)).toHaveLength(0);
  expect(screen.queryAllByLabelText(/brand_new|undefined|NaN/)).toHaveLength(0);
}

async function cutOffDay() {
  const { CUT_OFF_EVE, workLastShift } = outsideJest.loadLastShift();
  const world = await startWorld({ now: CUT_OFF_EVE });
  const day = await workLastShift(world.server, world.agency);
  jest.setSystemTime(world.now());
  fakePhone.set({ rewriteReply });
  return { world, ...day };
}

test('Home names an unknown close cause', async () => {
  const { app, world, shift } = await openGuardApp({ phone: { rewriteReply } });
  await clock(app, 'In');
  await app.pass(MINUTE);
  await world.agency.commander.call(dutyCalls.end, {
    params: { id: shift.id },
    body: { note: 'Relieved.' },
  });
  await app.pass(2 * MINUTE);
  expectShown(app, 'Brand new', 'Your location is no longer recorded.');
});

test('My Timesheet and the statement name unknown deductions, marks and day types', async () => {
  const { world, wanderer } = await cutOffDay();
  await wanderer.guard.call(authCalls.acknowledgePrivacy);
  const app = await launchApp(world, { as: wanderer.guard });
  await app.press('My Timesheet', 'tab');
  await app.press(/^Previous period/);
  expectShown(app, '₱680.56', 'Brand new 10 min', 'Brand new');

  await app.press(/In 06:00 · Out 14:00/);
  expectShown(app, DEDUCTION, NO_MEANING, /^Brand new · In/, /^Brand new \(×/);
});

test('review names unknown deductions and reasons', async () => {
  const { world, period } = await cutOffDay();
  const app = await launchApp(world, {
    as: world.agency.hr,
    link: `guardattendance://periods/${period.id}/review?show=unreviewed`,
  });
  expectShown(app, DEDUCTION);
  // A mark and a reason on each of four lines.
  expect(app.screen.getAllByText('Brand new')).toHaveLength(8);
});

test('review names an unknown cause, and offers no answer for its whole group', async () => {
  const { world, period } = await cutOffDay();
  fakePhone.set({ rewriteReply: unknownIn('cause') });
  const app = await launchApp(world, {
    as: world.agency.hr,
    link: `guardattendance://periods/${period.id}/review`,
  });
  expectShown(app, 'Brand new', NO_MEANING, 'Read each');
});

test("a commander's screens name unknown states, kinds and statuses", async () => {
  const world = await startWorld();
  const { agency } = world;
  const guard = await agency.addGuard({ fullName: 'Ana Sample' });
  const post = await agency.addPost();
  await agency.addShift({ guard, post, startAt: world.now() });
  fakePhone.set({ rewriteReply });
  const app = await launchApp(world, { as: agency.commander });
  expectShown(app, 'Ana Sample', 'Brand new');
  expect(app.screen.queryByText('Unmanned')).toBeNull();
  await app.press('Brand new');
  expectShown(app, 'Brand new', 'Shift');

  await app.pass(16 * MINUTE, 8 * MINUTE);
  await app.pass(5 * SECOND);
  expect(fakePhone.tray()).toMatchObject([{ title: 'Brand new' }]);
  await app.press('Acknowledge the alarm');

  await app.press('Roster', 'tab');
  expectShown(app, 'Ana Sample', 'Brand new');
  await app.press('Posts', 'tab');
  expectShown(app, /^Brand new · /);
  await app.press(/^Flags/, 'tab');
  expectShown(app, 'Ana Sample', 'Brand new');
  await app.press('Brand new');
  expectShown(app, 'Brand new', NO_MEANING);
});

test('the audit trail names an unknown action', async () => {
  const world = await startWorld();
  await world.agency.addPost({ name: 'Sample Mall' });
  fakePhone.set({
    rewriteReply: (key, value) =>
      key === 'action' ? 'post.orders_changed' : value,
  });
  const app = await launchApp(world, {
    as: world.agency.admin,
    link: 'guardattendance://settings/audit',
  });
  expectShown(app, 'Post orders changed: Sample Mall');
});

test('a member given an unknown role is told to update, and can reach Sign out', async () => {
  const world = await startWorld();
  fakePhone.set({ rewriteReply: unknownIn('role') });
  const app = await launchApp(world, { as: world.agency.commander });
  expectShown(app, 'Brand new', 'Update the app to use this role.');
  await app.press(/Profile/);
  expectShown(app, 'Sign out');
});
