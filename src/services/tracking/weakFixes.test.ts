import { MINUTE, SECOND } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  place,
  trayTitles,
} from '../duty/testing/guardAtPost';

const STEP_OUT = 'GPS is weak: step to a door or window';
const BASEMENT = { position: place(240), accuracyM: 700 };

/** It is 06:10, and the guard has been 120 m outside since 06:05. */
async function inBreach() {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane', appState: 'background' });
  await duty.passTo(at('06:05:01'), MINUTE);
  await duty.set({ position: place(220) });
  await duty.passTo(at('06:10'), MINUTE);
  return duty;
}

test('back in a basement, the guard is told to find a signal, and loses only the time outside', async () => {
  const duty = await inBreach();
  await duty.set(BASEMENT);
  await duty.pass(30 * SECOND);
  expect(trayTitles()).toEqual([STEP_OUT]);

  await duty.passTo(at('06:30'), MINUTE);
  expect(trayTitles()).toEqual([]);
  expect(duty.app.trackingStore.get()).toMatchObject({
    outside: null,
    verifiedMin: 25,
  });
  await duty.set({ radio: 'online' });
  expect(await duty.stored.verifiedMin()).toBe(25);
});

test('a good fix gives the way back at once, and a wavering GPS vibrates only once', async () => {
  const duty = await inBreach();
  const before = fakePhone.vibrations;
  for (let turn = 0; turn < 3; turn++) {
    await duty.set(BASEMENT);
    await duty.pass(40 * SECOND);
    await duty.set({ position: place(180), accuracyM: 8 });
    expect(trayTitles()).toEqual(['You are 80 m outside your AOR']);
  }
  expect(fakePhone.vibrations).toBe(before + 1);
});

test('a fix at 0, 0 sends nobody anywhere', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.set({ position: { lat: 0, lng: 0 } });
  await duty.pass(5 * MINUTE, MINUTE);
  expect(trayTitles()).toEqual([]);
  expect(duty.home()).toMatchObject({ readiness: { kind: 'finding' } });
});

test('a trail that release 0.1.0 stored in mid-breach opens, and near fixes end its run', async () => {
  const duty = await inBreach();
  duty.killApp();
  const trail = {
    version: 1,
    last: { at: at('06:10'), verdict: 'outside' },
    run: {
      from: at('06:05'),
      lastAt: at('06:10'),
      stoodMs: 5 * MINUTE,
      unknownMs: 0,
      clearlyOutside: true,
    },
    weak: null,
    mockedSince: null,
    closed: [],
  };
  const wayBack = { distanceM: 120, bearingDeg: 270, mocked: false };
  const value = [
    { shiftId: duty.shift.id, clockInAt: at('06:00'), trail, wayBack },
  ];
  fakePhone.files
    .get('outbox')!
    .set(`tracks/${duty.guard.id}`, JSON.stringify({ version: 1, value }));
  fakePhone.set({ ...BASEMENT, appState: 'active' });

  await duty.reopen();
  expect(duty.app.trackingStore.get()).toMatchObject({
    verifiedMin: 5,
    outside: { returnBy: null },
  });
  await duty.passTo(at('06:30'), MINUTE);
  expect(duty.app.trackingStore.get()).toMatchObject({
    verifiedMin: 25,
    outside: null,
  });
});
