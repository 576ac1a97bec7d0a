import { memberCalls } from '@guard/core/api/members';
import { launchApp, type LaunchedApp } from '../../testing/launchApp';
import { appSurroundings } from '../../testing/native/appSurroundings';
import { fakePhone } from '../../testing/native/fakePhone';
import { startWorld } from '../../testing/world';

const PASSWORD = 'sample password';

const HR_TABS = ['Timesheets', 'Guards', 'Live Map'];

const tabsOf = (app: LaunchedApp) =>
  app.screen.queryAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test('sign-in shows each failure inline, then routes by role and survives a restart offline', async () => {
  const world = await startWorld();
  const { hr } = world.agency;
  await world.server.setPassword(hr.id, PASSWORD);
  const app = await launchApp(world);

  await app.press('Sign in');
  expect(app.screen.getByText('Enter your password.')).toBeOnTheScreen();

  await app.type(
    'Mobile number or e-mail',
    ` ${hr.member.email.toUpperCase()} `,
  );
  await app.type('Password', 'not the password');
  await app.press('Sign in');
  expect(app.screen.getByRole('alert')).toHaveTextContent(/password/);

  await app.type('Password', PASSWORD);
  await app.after(() => fakePhone.set({ radio: 'portal' }));
  await app.press('Sign in');
  expect(app.screen.getByRole('alert')).toHaveTextContent(/Could not reach/);

  await app.after(() => fakePhone.set({ radio: 'online' }));
  await app.press('Sign in');
  expect(tabsOf(app)).toEqual(HR_TABS);

  app.kill();
  fakePhone.set({ radio: 'airplane' });
  expect(tabsOf(await launchApp(world))).toEqual(HR_TABS);
});

test('an invite is shared from one phone and opens the app on another', async () => {
  const world = await startWorld();
  const { admin } = world.agency;
  await admin.call(memberCalls.create, {
    body: { role: 'commander', fullName: 'Ana Sample', email: 'a@example.com' },
  });
  const adminApp = await launchApp(world, {
    as: admin,
    link: 'guardattendance://settings/staff',
  });
  await adminApp.press(/Ana Sample/);
  await adminApp.press('Create invite link');
  await adminApp.press('Share link');
  const message: string = appSurroundings.shared[0]?.message;
  expect(message).toContain('You will sign in as a@example.com.');

  adminApp.kill();
  fakePhone.reset();
  const token = /token=(\S+)/.exec(message)?.[1];
  const app = await launchApp(world, {
    link: `guardattendance://invite?token=${token}`,
  });
  await app.type('New password', PASSWORD);
  await app.press('Save and sign in');

  expect(tabsOf(app)).toEqual(['Live Map', 'Flags', 'Roster', 'Posts']);
});

test('a changed role changes the tabs, and deactivation leads to Sign-in', async () => {
  const world = await startWorld();
  const { admin, hr } = world.agency;
  const params = { id: hr.id };
  const app = await launchApp(world, { as: hr });

  await admin.call(memberCalls.update, { params, body: { role: 'commander' } });
  await app.after(() => fakePhone.set({ appState: 'background' }));
  await app.after(() => fakePhone.set({ appState: 'active' }));
  expect(tabsOf(app)).toEqual(['Live Map', 'Flags', 'Roster', 'Posts']);

  // An admin may do all that a commander may, so no call is refused.
  await admin.call(memberCalls.update, { params, body: { role: 'admin' } });
  await app.press('Roster', 'tab');
  expect(tabsOf(app)).toContain('Timesheets');

  await admin.call(memberCalls.deactivate, { params });
  await app.press('Timesheets', 'tab');
  expect(app.screen.getByText(/Your sign-in has ended/)).toBeOnTheScreen();
});

test('a Filipino phone starts in Filipino, and a choice outlives a restart', async () => {
  const world = await startWorld();
  appSurroundings.languageCode = 'fil';
  const app = await launchApp(world);
  await app.press('Mag-sign in');
  expect(app.screen.getByText('Ilagay ang iyong password.')).toBeOnTheScreen();

  await app.press('English');
  app.kill();

  expect(
    (await launchApp(world)).screen.getByText('Welcome'),
  ).toBeOnTheScreen();
});
