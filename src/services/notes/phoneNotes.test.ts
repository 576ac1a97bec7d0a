import { HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  guardAtPost,
  place,
  requestsTo,
  type GuardAtPost,
} from '../duty/testing/guardAtPost';

async function onDuty(options?: Parameters<typeof guardAtPost>[0]) {
  const duty = await guardAtPost(options);
  await duty.clock('clock_in');
  await duty.pass(2 * MINUTE, MINUTE);
  return duty;
}

const kindsSent = () =>
  requestsTo('/phone-notes').flatMap(({ body }) =>
    body.notes.map((note: any) => note.kind),
  );

async function expectCause(duty: GuardAtPost, reason: object) {
  expect(duty.app.silenceLog.get().gaps).toMatchObject([reason]);
  expect(
    (await duty.stored.flags()).filter(flag => flag.kind === 'stale_location'),
  ).toMatchObject([reason]);
}

const refused = () => ({
  ...fakePhone.permissions,
  location: 'blocked' as const,
});

test.each([
  ['no_gps', () => ({ position: null })],
  ['location_off', () => ({ locationOn: false })],
  ['battery_saver', () => ({ position: null, batterySaver: true })],
  ['permission_off', () => ({ permissions: refused() })],
])(
  'the phone and the server agree on %s, with no signal meanwhile',
  async (cause, trouble) => {
    const duty = await onDuty();
    const { permissions } = fakePhone;
    await duty.set({ appState: 'background', radio: 'airplane' });
    await duty.set({ ...trouble(), appState: 'active' });
    await duty.pass(20 * MINUTE, 5 * MINUTE);

    await duty.set({ appState: 'background' });
    await duty.set({
      position: place(0),
      locationOn: true,
      permissions,
      appState: 'active',
    });
    await duty.pass(20 * SECOND);
    expect(duty.app.outboxStore.get().pingCount).toBe(1);
    await duty.restart();
    await duty.set({ radio: 'online' });

    await expectCause(duty, { cause });
    expect(await duty.stored.verifiedMin()).toBe(2);
  },
);

test('the commander has the cause while the silence lasts', async () => {
  const duty = await onDuty();
  await duty.set({ position: null });

  await duty.pass(11 * MINUTE, 15 * SECOND);

  expect(kindsSent()).toEqual(['no_fix', 'no_fix']);
  expect(await duty.stored.flags()).toMatchObject([
    { closedAt: null, cause: 'no_gps' },
  ]);
});

test('a phone that slept through a silence says that it was on', async () => {
  const duty = await onDuty();

  duty.sleep(30 * MINUTE);
  await duty.pass(10 * SECOND);

  await expectCause(duty, { cause: 'no_gps' });
});

test.each([
  [0.02, { cause: 'battery_died', batteryPct: 2 }],
  [0.6, { cause: 'app_stopped', batteryPct: 60 }],
])('a phone that went off with its battery at %d', async (battery, reason) => {
  const duty = await onDuty({ phone: { battery } });

  duty.reboot(25 * MINUTE);
  fakePhone.set({ battery: 0.3 });
  await duty.reopen();
  await duty.pass(10 * SECOND);

  await expectCause(duty, reason);
});

test('an app that is opened only after the close still gives its reason, once', async () => {
  const duty = await onDuty();

  duty.reboot(10 * HOUR);
  await duty.server.app.runDue();
  await duty.reopen();
  await duty.restart();

  await expectCause(duty, { cause: 'app_stopped' });
  // The battery level is not recorded off duty.
  expect(requestsTo('/phone-notes')).toMatchObject([
    { body: { notes: [{ kind: 'app_restarted', batteryPct: null }] } },
  ]);
});

test('Battery Saver and a changed clock are noted on duty only', async () => {
  const duty = await guardAtPost();
  async function meddle() {
    await duty.set({ batterySaver: true });
    await duty.pass(10 * SECOND);
    await duty.set({ batterySaver: false });
    jest.setSystemTime(Date.now() + HOUR);
    await duty.pass(10 * SECOND);
    duty.app.trustedNow();
    await duty.waitForIdle();
  }
  await meddle();
  await duty.clock('clock_in');
  expect(kindsSent()).toEqual([]);

  await meddle();

  expect(kindsSent()).toEqual(['battery_saver', 'clock_changed']);
});

test.each([404, 500])('notes that meet a %i hold up no ping', async status => {
  const duty = await onDuty();
  const body = { message: 'No.', code: 'no' };
  await duty.set({
    batterySaver: true,
    intercept: ({ path }) =>
      path === '/phone-notes' ? { status, body } : undefined,
  });

  await duty.pass(4 * MINUTE, 20 * SECOND);

  expect((await duty.stored.pings()).length).toBeGreaterThanOrEqual(5);
  expect(duty.app.outboxStore.get().rejected).toEqual([]);
});
