import { setTimeout as realDelay } from 'node:timers/promises';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { AndroidForegroundServiceType } from '@notifee/react-native';
import { fakePhone } from '../../testing/native/fakePhone';
import { commanderWithPhone } from './testing/commanderWithPhone';

const RINGING = 'Missed clock-in';
const STOPPED = 'Your watch has stopped';

const titles = () => fakePhone.tray().map(({ title }) => title);

/** The phone's timers stand still meanwhile, as they do when it sleeps. */
async function expectTray(...expected: string[]) {
  for (let tries = 0; tries < 200 && `${titles()}` !== `${expected}`; tries++) {
    await realDelay(50);
  }
  expect(titles()).toEqual(expected);
}

test('on watch, a locked Android rings with no location and no timer, until a colleague acknowledges', async () => {
  const phone = await commanderWithPhone();
  await phone.switchWatch(true);
  await phone.lock();
  expect(fakePhone.foregroundService?.android?.foregroundServiceTypes).toEqual([
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  ]);

  await phone.raiseFlag();
  await expectTray(RINGING);
  expect([...fakePhone.displayed.values()]).toMatchObject([
    { body: 'Ana Sample · Sample Mall', android: { loopSound: true } },
  ]);
  await phone.haveAcknowledged();
  await expectTray();
  expect(fakePhone.watchesStarted).toBe(0);

  await require('../account/account').signOut();
  await phone.waitForIdle();
  expect([fakePhone.foregroundService, fakePhone.scheduled.size]).toEqual([
    null,
    0,
  ]);
});

test.each(['android', 'ios'] as const)(
  'off watch, %s rings only while the app is open',
  async os => {
    const phone = await commanderWithPhone({ os });
    await phone.raiseFlag();
    await phone.pass(20 * SECOND, SECOND);
    expect([titles(), fakePhone.vibrations]).toEqual([[RINGING], 2]);

    await phone.lock();
    const asked = fakePhone.requests.length;
    await phone.pass(10 * MINUTE, MINUTE);
    expect([
      titles(),
      fakePhone.requests.length,
      fakePhone.serviceStarts,
    ]).toEqual([[], asked, 0]);
  },
);

test('a watch that Android kills says so, and comes back by that notice', async () => {
  const phone = await commanderWithPhone();
  await phone.switchWatch(true);
  await phone.lock();
  phone.killApp();
  await phone.raiseFlag();
  await phone.pass(6 * MINUTE, MINUTE);
  expect(titles()).toEqual([STOPPED]);

  const [notice] = fakePhone.displayed.values();
  await phone.start();
  fakePhone.tellDelivered(notice!);
  await expectTray(RINGING);
  expect(fakePhone.foregroundService).not.toBeNull();
});

test('a watch with no signal says so, until the signal is back', async () => {
  const phone = await commanderWithPhone();
  await phone.switchWatch(true);
  fakePhone.set({ radio: 'airplane' });
  await phone.lock();
  await phone.pass(6 * MINUTE, MINUTE);
  expect(titles()).toEqual([STOPPED]);

  await phone.raiseFlag();
  fakePhone.set({ radio: 'online' });
  await expectTray(RINGING);
});
