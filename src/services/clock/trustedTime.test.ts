import { DAY, HOUR, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import { at, guardAtPost } from '../duty/testing/guardAtPost';

const movePhoneClock = (by: number) => jest.setSystemTime(Date.now() + by);

test('a phone set back from 08:40 to 08:00 clocks in at 08:40', async () => {
  const duty = await guardAtPost({ now: at('08:40'), startAt: at('08:00') });
  movePhoneClock(-40 * MINUTE);

  await duty.clock('clock_in');

  expect(await duty.stored.events()).toMatchObject([
    { at: toIso(at('08:40')), clockUnverified: false },
  ]);
});

test('a phone set back with no signal still records 08:40, marked for HR', async () => {
  const duty = await guardAtPost({ now: at('08:40'), startAt: at('08:00') });
  await duty.set({ radio: 'airplane' });
  movePhoneClock(-40 * MINUTE);

  await duty.clock('clock_in');
  await duty.pass(MINUTE);
  await duty.set({ radio: 'online' });
  await duty.pass(MINUTE);

  expect(await duty.stored.events()).toMatchObject([
    { at: toIso(at('08:40')), clockUnverified: true },
  ]);
  expect(await duty.stored.pings()).toMatchObject([
    { at: toIso(at('08:41')), clockUnverified: true },
    { at: toIso(at('08:42')), clockUnverified: false },
  ]);
});

test('a phone set back while the app is closed still records 08:40', async () => {
  const duty = await guardAtPost({ now: at('08:30'), startAt: at('08:00') });
  duty.killApp();
  await duty.pass(10 * MINUTE, 10 * MINUTE);
  movePhoneClock(-40 * MINUTE);
  await duty.set({ radio: 'airplane' });
  await duty.reopen();

  await duty.clock('clock_in');
  await duty.set({ radio: 'online' });

  expect(await duty.stored.events()).toMatchObject([
    { at: toIso(at('08:40')), clockUnverified: true },
  ]);
});

test.each([
  ['online', 'online', false],
  ['offline, from the stored offset', 'airplane', true],
] as const)(
  'a phone that runs 3 min fast clocks in at the true time: %s',
  async (_, radio, clockUnverified) => {
    const duty = await guardAtPost();
    movePhoneClock(3 * MINUTE);
    await duty.restart();
    await duty.set({ radio });
    await duty.restart();

    await duty.clock('clock_in');
    await duty.set({ radio: 'online' });

    expect(await duty.stored.events()).toMatchObject([
      { at: toIso(at('06:00')), clockUnverified },
    ]);
  },
);

test('sleep does not look like tampering', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane', appState: 'background' });

  duty.sleep(8 * MINUTE);
  await duty.pass(10 * SECOND);
  await duty.set({ radio: 'online' });

  expect(duty.app.trustedNow()).toBe(duty.now());
  expect(await duty.stored.pings()).toMatchObject([{ clockUnverified: false }]);
});

test('coming back to the app with no signal marks the next event only', async () => {
  const duty = await guardAtPost();
  await duty.set({ appState: 'background', radio: 'airplane' });
  await duty.set({ appState: 'active' });
  await duty.clock('clock_in');
  await duty.set({ radio: 'online' });
  await duty.set({ appState: 'inactive', radio: 'airplane' });
  await duty.set({ appState: 'active' });
  await duty.pass(5 * SECOND);
  await duty.clock('clock_out');
  await duty.set({ radio: 'online' });

  const events = await duty.stored.events();
  expect(events.map(event => event.clockUnverified)).toEqual([true, false]);
});

test('a date that a flat battery reset is right again once the network restores it', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  duty.reboot(HOUR);
  movePhoneClock(-6000 * DAY);
  await duty.reopen();
  expect(duty.app.trustedNow()).toBe(at('06:00'));

  duty.sleep(HOUR);
  jest.setSystemTime(duty.now());
  expect(duty.app.trustedNow()).toBe(duty.now());
});

test('a reply that was slow to be read does not drag the time back', async () => {
  const { app, now } = await guardAtPost();
  const sentAt = Date.now() - 2 * MINUTE;

  app.noteServerTime({
    serverTime: sentAt + SECOND,
    sentAt,
    receivedAt: Date.now(),
  });

  expect(app.trustedNow()).toBe(now());
});

test('a clock set forward on duty costs no minute', async () => {
  const duty = await guardAtPost({ endAt: at('07:00') });
  await duty.clock('clock_in');
  await duty.passTo(at('06:10'));

  movePhoneClock(30 * MINUTE);
  await duty.passTo(at('06:20'));
  expect(duty.app.trackingStore.get()?.verifiedMin).toBe(20);

  await duty.passTo(at('07:00'));
  await duty.clock('clock_out');
  expect(await duty.stored.verifiedMin()).toBe(60);
});

test('a clock set forward past the shift does not end tracking', async () => {
  const duty = await guardAtPost({ endAt: at('07:00') });
  await duty.clock('clock_in');
  await duty.set({ appState: 'background' });
  await duty.passTo(at('06:10'));

  movePhoneClock(DAY);
  await duty.passTo(at('07:00'));
  expect(fakePhone.foregroundService).not.toBeNull();
  await duty.clock('clock_out');

  expect(await duty.stored.verifiedMin()).toBe(60);
});

test('with no signal, 26 steps of 9 min forward earn the 3 min that they took', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane' });
  for (let steps = 0; steps < 26; steps++) {
    movePhoneClock(9 * MINUTE);
    await duty.pass(7 * SECOND, 7 * SECOND);
  }
  await duty.clock('clock_out');

  duty.sleep(5 * HOUR);
  await duty.set({ radio: 'online' });

  expect(await duty.stored.verifiedMin()).toBe(3);
});

test('a change made while the app was closed is told when it opens', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  duty.killApp();
  duty.sleep(MINUTE);
  movePhoneClock(9 * MINUTE);

  await duty.reopen();

  expect(duty.app.clockChange.get()).toEqual({
    at: at('06:01'),
    byMs: 9 * MINUTE,
  });
});

test('a reboot with no signal costs no minute, and marks what follows for HR', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane' });
  await duty.passTo(at('06:01'));
  duty.reboot(4 * MINUTE);
  await duty.reopen();
  await duty.passTo(at('06:05:30'));
  await duty.set({ radio: 'online' });

  expect(await duty.stored.pings()).toMatchObject([
    { at: toIso(at('06:01')), clockUnverified: false },
    { at: toIso(at('06:05')), clockUnverified: true },
  ]);
  expect(duty.app.clockChange.get()).toBeNull();
});

test.each([
  ['10 h', 10 * HOUR],
  ['90 days', 90 * DAY],
])(
  "every minute is verified when the server's clock is %s ahead for two of them",
  async (_, leap) => {
    const duty = await guardAtPost({ endAt: at('08:00') });
    const moveServerClock = (by: number) =>
      duty.server.clock.set(duty.now() + by);
    await duty.clock('clock_in');
    await duty.set({ appState: 'background' });
    await duty.passTo(at('06:30'), MINUTE);

    moveServerClock(leap);
    await duty.pass(2 * MINUTE);
    expect(await duty.stored.shift()).toMatchObject({ closedBy: 'auto' });
    moveServerClock(-leap);

    await duty.passTo(at('08:00'), MINUTE);
    expect(fakePhone.serviceStarts).toBe(1);
    await duty.clock('clock_out');
    expect(await duty.stored.pings()).toHaveLength(120);
    expect(await duty.stored.verifiedMin()).toBe(120);
    expect((await duty.stored.flags()).filter(f => !f.withdrawn)).toEqual([]);
    expect(duty.app.outboxStore.get().rejected).toEqual([]);
  },
);
