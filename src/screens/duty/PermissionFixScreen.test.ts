import { authCalls } from '@guard/core/api/auth';
import type { LaunchedApp } from '../../testing/launchApp';
import { fakePhone, type PhoneSettings } from '../../testing/native/fakePhone';
import { clock, openGuardApp } from './testing/openGuardApp';

const grants = (
  change: Partial<PhoneSettings['permissions']>,
): PhoneSettings['permissions'] => ({
  location: 'granted',
  backgroundLocation: 'granted',
  camera: 'granted',
  notifications: 'granted',
  ...change,
});

/** Changes something in the system's Settings and comes back to the app. */
async function inSettings(app: LaunchedApp, change: Partial<PhoneSettings>) {
  await app.after(() => fakePhone.set({ appState: 'background' }));
  await app.after(() => fakePhone.set({ ...change, appState: 'active' }));
}

test('acceptance check 11: location permission denied', async () => {
  const { app } = await openGuardApp({
    phone: { permissions: grants({ location: 'blocked' }) },
  });
  expect(app.screen.getByText('Permission Fix')).toBeVisible();
  expect(app.screen.getByRole('button', { name: 'Clock In' })).toBeDisabled();

  await app.press('Allow in Settings: Precise location');
  expect(fakePhone.settingsOpened).toEqual(['app']);
  await inSettings(app, { permissions: grants({}) });

  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
});

test('approximate location counts as denied', async () => {
  const { app } = await openGuardApp({
    phone: { os: 'android', approximateOnly: true },
  });
  expect(
    app.screen.getByText(/Approximate location is not enough/),
  ).toBeVisible();

  await app.press('Allow: Precise location');

  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
});

test('the first run shows the notice before it asks for anything, and records it', async () => {
  const { app, guard } = await openGuardApp({
    firstRun: true,
    phone: {
      os: 'android',
      permissions: {
        location: 'denied',
        backgroundLocation: 'denied',
        camera: 'denied',
        notifications: 'denied',
      },
    },
  });
  expect(app.screen.getByText(/never off duty/)).toBeVisible();
  await app.press('Allow and continue');
  expect(fakePhone.asked).toEqual([]);
  expect(fakePhone.watchesStarted).toBe(0);

  await app.press('I have read the privacy notice', 'checkbox');
  await app.press('Allow and continue');

  expect(fakePhone.asked).toEqual([
    'location',
    'backgroundLocation',
    'camera',
    'notifications',
  ]);
  expect(app.screen.getByText('Ready to clock in')).toBeVisible();
  const member = await guard.call(authCalls.me);
  expect(member.privacyAcknowledgedAt).not.toBeNull();
});

test('without background location a guard is warned, and may clock in', async () => {
  const { app, storedShift } = await openGuardApp({
    phone: { permissions: grants({ backgroundLocation: 'blocked' }) },
  });

  await clock(app, 'In');

  expect((await storedShift()).status).toBe('active');
  expect(app.screen.getByText(/only while the app is open/)).toBeVisible();
});

test('Home says to contact HR as soon as the phone has no fingerprint', async () => {
  const { app } = await openGuardApp();
  expect(app.screen.queryByText(/Contact HR/)).toBeNull();

  await inSettings(app, { biometric: 'not_enrolled' });

  expect(app.screen.getByText(/Contact HR/)).toBeVisible();
});

test.each([
  ['realme', /Allow background activity/],
  ['Redmi', /No restrictions/],
  ['TECNO', /Phone Master/],
])('a %s is shown its own battery steps', async (brand, step) => {
  const { app } = await openGuardApp({
    phone: { os: 'android', brand, batteryLimited: true },
  });

  await app.press('Fix this');

  expect(app.screen.getByText(step)).toBeVisible();
  await app.press('Open battery settings');
  expect(fakePhone.settingsOpened).toEqual(['battery']);
});
