import { dutyCalls } from '@guard/core/api/duty';
import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  place,
  requestsTo,
  trayTitles,
  type GuardAtPost,
} from '../duty/testing/guardAtPost';

async function onDuty(options?: Parameters<typeof guardAtPost>[0]) {
  const duty = await guardAtPost(options);
  await duty.clock('clock_in');
  return duty;
}

const pingSeconds = async (duty: GuardAtPost) =>
  (await duty.stored.pings()).map(ping =>
    Math.round((Date.parse(ping.at) - at('06:00')) / SECOND),
  );

test('a ping each interval, at once on crossing the boundary, and every 15 s outside', async () => {
  const duty = await onDuty({ phone: { battery: 0.57 } });
  await duty.set({ appState: 'background' });
  await duty.passTo(at('06:02:10'));
  await duty.set({ position: place(300) });
  await duty.passTo(at('06:02:45'));
  await duty.set({ position: place(0), battery: -1 });
  await duty.passTo(at('06:04'));

  expect(await pingSeconds(duty)).toEqual([60, 120, 130, 145, 160, 165, 225]);
  const pings = await duty.stored.pings();
  expect([pings[0]?.batteryPct, pings.at(-1)?.batteryPct]).toEqual([57, null]);
  expect(fakePhone.watchesStarted).toBe(1);
});

test('with no signal the guard is warned at once, with the distance and the time left', async () => {
  const duty = await onDuty();
  await duty.set({ radio: 'airplane', appState: 'background' });
  await duty.passTo(at('06:10:05'));

  await duty.set({ position: place(180) });
  expect(fakePhone.tray()).toEqual([
    {
      title: 'You are 80 m outside your AOR',
      body: 'Return to Sample Mall within 120 s, or this time is deducted.',
    },
  ]);
  expect(fakePhone.vibrations).toBe(1);

  await duty.passTo(at('06:13'));
  expect(fakePhone.tray()[0]?.body).toContain('is being deducted');
  await duty.restart();
  expect(duty.app.trackingStore.get()).toMatchObject({
    verifiedMin: 10,
    outside: { distanceM: expect.closeTo(80, 0), returnBy: null },
  });

  await duty.pass(5 * SECOND);
  await duty.set({ position: place(0) });
  expect(fakePhone.tray()).toEqual([]);
});

test('an overnight shift is shown and tracked after a restart at 00:05 with no network', async () => {
  const duty = await onDuty({
    now: at('19:00'),
    startAt: at('19:00'),
    endAt: at('07:00', 19),
  });
  await duty.set({ radio: 'airplane' });
  await duty.passTo(at('00:05', 19), HOUR);
  const queued = duty.app.outboxStore.get().pingCount;

  await duty.restart();
  await duty.pass(2 * MINUTE);

  expect(duty.home()).toMatchObject({ kind: 'on_duty', event: 'clock_out' });
  expect(duty.app.outboxStore.get().pingCount).toBe(queued + 2);
  expect(duty.app.trackingStore.get()?.verifiedMin).toBe(307);
  expect(fakePhone.foregroundService?.title).toBe('On duty');
});

test('the pings of a GPS chip that dates its fixes 19.6 years early count', async () => {
  const duty = await guardAtPost({
    endAt: at('07:00'),
    phone: { dateFix: now => now - 1024 * 7 * DAY },
  });
  await duty.clock('clock_in', { warmUpMs: 5 * SECOND });
  await duty.passTo(at('07:00'), MINUTE);
  await duty.clock('clock_out');

  expect(await duty.stored.pings()).toHaveLength(59);
  expect(await duty.stored.verifiedMin()).toBe(60);
});

test('a cached fix that repeats for 30 min is not sent as new pings', async () => {
  const duty = await onDuty();
  await duty.passTo(at('06:01'));
  await duty.set({ dateFix: () => at('06:01') });

  await duty.pass(15 * MINUTE);
  await duty.restart();
  await duty.pass(15 * MINUTE);

  expect(await pingSeconds(duty)).toEqual([60]);
  expect(duty.app.trackingStore.get()?.trouble).toBe('silent');
  expect(trayTitles()).toContain('Tracking has stopped');
});

test('a repeated cached fix cannot be used to clock in', async () => {
  const duty = await guardAtPost({ phone: { dateFix: () => at('06:00') } });

  const outcome = await duty.clock('clock_in', { warmUpMs: 31 * SECOND });

  expect(outcome).toEqual({ outcome: 'no_fix' });
  expect(await duty.stored.events()).toEqual([]);
});

test('the watchdog restarts a watch that falls silent, before a ping is missed', async () => {
  const duty = await onDuty();
  await duty.set({ watchStuck: true });

  await duty.pass(2 * MINUTE);

  expect(fakePhone.watchesStarted).toBe(2);
  expect(await duty.stored.pings()).toHaveLength(2);
});

test('the guard is told when location is switched off, and tracking resumes by itself', async () => {
  const duty = await onDuty();
  await duty.set({ locationOn: false });
  await duty.pass(MINUTE);
  expect(fakePhone.tray()).toMatchObject([
    { body: expect.stringContaining('Turn Location on') },
  ]);

  await duty.set({ locationOn: true });
  await duty.pass(20 * SECOND);

  expect(duty.app.trackingStore.get()?.trouble).toBeNull();
  expect(fakePhone.tray()).toEqual([]);
});

test('a killed app leaves a notice that comes in time to save the pay', async () => {
  const duty = await onDuty();
  await duty.pass(10 * MINUTE);
  expect(trayTitles()).toEqual([]);

  duty.killApp();
  duty.sleep(5 * MINUTE);
  expect(trayTitles()).toEqual(['Tracking has stopped']);

  await duty.reopen();
  await duty.pass(5 * SECOND);
  expect(trayTitles()).toEqual([]);
  expect(await duty.stored.flags()).toEqual([]);
});

test("under battery optimisation, Android's service starts only with the app in front and location allowed", async () => {
  const duty = await onDuty({ phone: { batteryLimited: true } });
  await duty.set({ appState: 'background' });
  await duty.restart();
  expect([fakePhone.watching, fakePhone.foregroundService]).toEqual([
    true,
    null,
  ]);

  await duty.set({ approximateOnly: true, appState: 'active' });
  expect([fakePhone.watching, fakePhone.foregroundService]).toEqual([
    false,
    null,
  ]);
  expect(duty.app.trackingStore.get()?.trouble).toBe('denied');

  await duty.set({ appState: 'background' });
  await duty.set({ approximateOnly: false, appState: 'active' });
  expect(fakePhone.foregroundService).not.toBeNull();
});

describe('nothing is recorded or sent off duty', () => {
  async function expectOffDuty(duty: GuardAtPost) {
    const written = () =>
      [...fakePhone.files.get('outbox')!].filter(([key]) => key !== 'clock');
    await duty.set({ appState: 'background', radio: 'online' });
    const before = written();
    fakePhone.requests.length = 0;

    await duty.set({ position: place(5000) });
    await duty.pass(20 * MINUTE, MINUTE);

    expect(fakePhone.requests).toEqual([]);
    expect(written()).toEqual(before);
    expect([fakePhone.watching, fakePhone.foregroundService]).toEqual([
      false,
      null,
    ]);
    expect(trayTitles()).not.toContain('Tracking has stopped');
  }

  test('before the clock-in, even with Home showing the position', async () => {
    const duty = await guardAtPost();
    duty.app.holdPosition();
    await duty.pass(5 * MINUTE);
    expect(duty.home()).toMatchObject({ readiness: { kind: 'ready' } });
    expect(new Set(fakePhone.requests.map(({ path }) => path))).toEqual(
      new Set(['/me/shift']),
    );
    await expectOffDuty(duty);
  });

  test('after a clock-out with no signal', async () => {
    const duty = await onDuty();
    await duty.set({ radio: 'airplane' });
    await duty.pass(MINUTE);
    await duty.clock('clock_out');
    expect(fakePhone.watching).toBe(false);
    await expectOffDuty(duty);
  });

  test('after the shift closes by itself with no signal', async () => {
    const duty = await onDuty({ endAt: at('07:00') });
    await duty.set({ radio: 'airplane' });
    await duty.passTo(at('08:00'), HOUR);
    expect(fakePhone.watching).toBe(false);
    await expectOffDuty(duty);
    expect(await duty.stored.pings()).toHaveLength(119);
  });

  test('after a sign-out', async () => {
    const duty = await onDuty();
    await duty.app.endSession('signed_out');
    await expectOffDuty(duty);
  });
});

describe('the phone follows the commander, with no polling', () => {
  test('when the shift is extended', async () => {
    const duty = await onDuty({ endAt: at('07:00') });
    await duty.set({ appState: 'background' });
    await duty.passTo(at('06:50'), MINUTE);
    fakePhone.requests.length = 0;
    await duty.agency.commander.call(shiftCalls.update, {
      params: { id: duty.shift.id },
      body: { endAt: toIso(at('08:30')) },
    });

    await duty.passTo(at('08:29'), MINUTE);
    expect(trayTitles()).toEqual(['Your shift now ends at 08:30']);
    expect(requestsTo('/me/shift')).toHaveLength(1);

    await duty.passTo(at('08:30'));
    expect(trayTitles()).toContain('Your shift ends at 08:30');
    await duty.clock('clock_out');
    expect(await duty.stored.verifiedMin()).toBe(150);
  });

  test('when the duty is ended and the guard moved to another post', async () => {
    const duty = await onDuty();
    const { agency, guard } = duty;
    const params = { id: duty.shift.id };
    await duty.passTo(at('07:00:30'), MINUTE);
    await agency.commander.call(dutyCalls.end, {
      params,
      body: { note: 'Needed at the bank' },
    });
    await duty.pass(MINUTE);
    expect(trayTitles()).toEqual(['Your duty has ended']);
    expect([duty.home().kind, fakePhone.watching]).toEqual(['done', false]);

    await agency.commander.call(shiftCalls.update, {
      params,
      body: { endAt: toIso(at('07:01')) },
    });
    const post = await agency.addPost({ center: place(900) });
    const moved = await agency.addShift({ guard, post, startAt: at('07:01') });
    await duty.pass(30 * SECOND);
    expect(duty.home()).toMatchObject({
      kind: 'clock_in',
      shift: { id: moved.id },
    });
  });

  test('when the AOR is redrawn', async () => {
    const duty = await onDuty();
    await duty.set({ position: place(90) });
    await duty.agency.commander.call(postCalls.update, {
      params: { id: duty.post.id },
      body: { radiusM: 50 },
    });

    await duty.pass(70 * SECOND);

    expect(trayTitles()).toEqual(['You are 40 m outside your AOR']);
  });
});

test('two open shifts both get each ping, and back to back lose no minute', async () => {
  const duty = await onDuty({ endAt: at('07:00') });
  const { guard, post } = duty;
  const next = await duty.agency.addShift({
    guard,
    post,
    startAt: at('07:00'),
    endAt: at('08:00'),
  });
  await duty.passTo(at('06:50:30'), MINUTE);
  await duty.clock('clock_in', { shiftId: next.id });
  await duty.passTo(at('08:00'), MINUTE);
  await duty.clock('clock_out', { shiftId: next.id });

  const timesOf = async (id: string) =>
    (await duty.stored.pings(id)).map(ping => ping.at);
  expect((await timesOf(next.id)).slice(0, 9)).toEqual(
    (await timesOf(duty.shift.id)).slice(-9),
  );
  expect([
    await duty.stored.verifiedMin(),
    await duty.stored.verifiedMin(next.id),
  ]).toEqual([60, 60]);
  expect(fakePhone.watchesStarted).toBe(1);
});

test('after a reinstall on duty, the banner counts the minutes that the server has', async () => {
  const duty = await onDuty();
  await duty.passTo(at('06:30'), MINUTE);
  duty.killApp();
  fakePhone.files.delete('outbox');

  await duty.reopen();
  await duty.pass(MINUTE);

  expect(duty.app.trackingStore.get()?.verifiedMin).toBe(31);
});
