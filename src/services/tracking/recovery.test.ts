import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { fakePhone, type PhoneSettings } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  trayTitles,
  type GuardAtPost,
} from '../duty/testing/guardAtPost';

const STOPPED = 'Tracking has stopped';

const refusing = (name: string) => ({
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    camera: 'granted',
    notifications: 'granted',
    [name]: 'blocked',
  } as const,
});

async function phoneInPocket(phone: Partial<PhoneSettings> = {}) {
  const duty = await guardAtPost({ phone });
  await duty.clock('clock_in');
  await duty.set({ appState: 'background' });
  await duty.pass(MINUTE, MINUTE);
  return duty;
}

/** Android shows what is due, and tells the app. */
async function ringAlarms(duty: GuardAtPost) {
  fakePhone.tray();
  [...fakePhone.displayed.values()].forEach(fakePhone.tellDelivered);
  await duty.waitForIdle();
  await duty.pass(5 * SECOND);
}

async function wakeByAlarm(duty: GuardAtPost) {
  expect(trayTitles()).toContain(STOPPED);
  await duty.reopen();
  await ringAlarms(duty);
}

describe('woken by the alarm, with no screen', () => {
  test.each([
    ['with battery optimisation off', {}],
    ['on Android 11', { apiLevel: 30, batteryLimited: true }],
  ])('tracking starts again after a reboot %s', async (_, phone) => {
    const duty = await phoneInPocket(phone);
    duty.reboot(4 * MINUTE);

    await wakeByAlarm(duty);

    expect(trayTitles()).toEqual([]);
    await duty.passTo(at('06:20'), MINUTE);
    expect(await duty.stored.verifiedMin()).toBe(20);
  });

  test.each([
    ['battery optimisation is on', { batteryLimited: true }],
    ['location is allowed only on screen', refusing('backgroundLocation')],
  ])('the warning stays until the app is opened where %s', async (_, phone) => {
    const duty = await phoneInPocket(phone);
    duty.killApp();
    duty.sleep(4 * MINUTE);

    await wakeByAlarm(duty);

    expect(trayTitles()).toEqual([STOPPED]);
    expect(fakePhone.serviceStarts).toBe(1);
    expect(fakePhone.scheduled.get('stopped')?.at).toBe(at('06:09'));

    await duty.set({ appState: 'active' });
    expect(trayTitles()).toEqual([]);
    expect(fakePhone.foregroundService).not.toBeNull();
  });

  test('nothing starts, and the warning goes, once the shift has closed', async () => {
    const duty = await phoneInPocket();
    duty.reboot(10 * HOUR);

    await wakeByAlarm(duty);

    expect(trayTitles()).not.toContain(STOPPED);
    expect([fakePhone.watching, fakePhone.serviceStarts]).toEqual([false, 1]);
  });
});

describe("Android's service", () => {
  test('is tried again after a failed start', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const duty = await phoneInPocket({ refusesService: true });
    expect(fakePhone.foregroundService).toBeNull();
    warn.mockRestore();

    await duty.set({ refusesService: false });
    await duty.pass(30 * SECOND);

    expect(fakePhone.foregroundService).not.toBeNull();
  });

  test('is restarted each time that the system stops it', async () => {
    const duty = await phoneInPocket();

    for (let stops = 0; stops < 2; stops++) {
      fakePhone.foregroundService = null;
      await duty.pass(MINUTE);
      expect(fakePhone.foregroundService).not.toBeNull();
    }

    expect(await duty.stored.pings()).toHaveLength(3);
  });

  test('waits for the app, under the warning, where it may not restart', async () => {
    const duty = await phoneInPocket({ batteryLimited: true });
    fakePhone.foregroundService = null;
    duty.sleep(4 * MINUTE);
    await ringAlarms(duty);
    expect(trayTitles()).toEqual([STOPPED]);

    await duty.set({ appState: 'active' });
    await duty.pass(5 * SECOND);

    expect(fakePhone.foregroundService).not.toBeNull();
    expect(trayTitles()).toEqual([]);
  });

  test('is not restarted over and over when notifications are refused', async () => {
    const duty = await phoneInPocket(refusing('notifications'));

    await duty.pass(5 * MINUTE, 30 * SECOND);

    expect(fakePhone.serviceStarts).toBe(2);
    expect(fakePhone.foregroundService).not.toBeNull();
  });
});

test('the alarm keeps quiet while the app runs with no GPS, and rings if it is then killed', async () => {
  const duty = await phoneInPocket();
  await duty.set({ position: null });
  await duty.pass(6 * MINUTE, MINUTE);
  expect(trayTitles()).toHaveLength(1);

  duty.reboot(4 * MINUTE);

  expect(trayTitles()).toEqual([STOPPED]);
});

test("an iPhone's watch is left running through a silence in the background", async () => {
  const duty = await phoneInPocket({
    os: 'ios',
    ...refusing('backgroundLocation'),
  });
  const { position } = fakePhone;
  await duty.set({ position: null });
  await duty.pass(5 * MINUTE, MINUTE);

  await duty.set({ position });
  await duty.passTo(at('06:20'), MINUTE);

  expect(fakePhone.watchesStarted).toBe(1);
  expect(await duty.stored.verifiedMin()).toBe(20);
  expect(trayTitles()).toEqual([]);
});

test('a guard on duty is warned for as long as Battery Saver is on', async () => {
  const duty = await phoneInPocket();

  await duty.set({ batterySaver: true });
  await duty.pass(5 * SECOND);
  expect(trayTitles()).toEqual(['Battery Saver is on']);

  await duty.set({ batterySaver: false });
  await duty.pass(5 * SECOND);
  expect(trayTitles()).toEqual([]);
});
