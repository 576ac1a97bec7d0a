import { postCalls } from '@guard/core/api/posts';
import { shiftCalls } from '@guard/core/api/shifts';
import { DAY, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  place,
  requestsTo,
  trayTitles,
} from './testing/guardAtPost';

test('a double tap makes one event', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });

  await Promise.all([duty.clock('clock_in'), duty.clock('clock_in')]);

  expect(await duty.clock('clock_in')).toEqual({ outcome: 'already_recorded' });
  expect(duty.app.outboxStore.get().events).toHaveLength(1);
});

test('a mocked fix is sent and flagged, and starts no shift', async () => {
  const duty = await guardAtPost({ phone: { mocked: true } });

  expect(await duty.clock('clock_in')).toEqual({ outcome: 'mocked' });

  expect(await duty.stored.flags()).toMatchObject([{ kind: 'mock_location' }]);
  expect([duty.home().kind, fakePhone.watching]).toEqual(['clock_in', false]);
});

test.each([
  ['outside the AOR', { phone: { position: place(101) } }, 'no_fix'],
  ['with a weak fix', { phone: { accuracyM: 51 } }, 'no_fix'],
  ['before the clock-in opens', { now: at('05:29') }, 'not_open'],
])('nothing is saved %s', async (_, options, outcome) => {
  const duty = await guardAtPost(options);

  expect(await duty.clock('clock_in')).toEqual({ outcome });

  expect(requestsTo('/attendance-events')).toEqual([]);
});

test("the server's refusal is heard on the spot, and corrects Home", async () => {
  const duty = await guardAtPost({ phone: { position: place(90) } });
  await duty.agency.commander.call(postCalls.update, {
    params: { id: duty.post.id },
    body: { radiusM: 50 },
  });
  await duty.pass(SECOND);

  expect(await duty.clock('clock_in')).toEqual({
    outcome: 'rejected',
    message: "The position was outside the post's AOR.",
  });

  expect(duty.home()).toMatchObject({
    kind: 'clock_in',
    readiness: { kind: 'outside' },
  });
});

test('on a link that hangs, the guard is on duty within seconds, from the moment they asked', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'dead_wifi' });
  await duty.restart();

  expect(await duty.clock('clock_in')).toEqual({ outcome: 'queued' });

  expect(duty.now() - at('06:00')).toBeLessThanOrEqual(5 * SECOND);
  expect(duty.home()).toMatchObject({
    kind: 'on_duty',
    shift: { clockInAt: at('06:00') },
  });
});

test('Home never flips back while a clock-in is being confirmed', async () => {
  const duty = await guardAtPost();
  await duty.set({ radio: 'airplane' });
  await duty.clock('clock_in');
  const shown = new Set<string>();
  duty.app.dutyStore.subscribe(() => shown.add(duty.home().kind));

  await duty.restart();
  duty.app.dutyStore.subscribe(() => shown.add(duty.home().kind));
  fakePhone.set({ radio: 'online', appState: 'background' });
  await duty.set({ appState: 'active' });

  expect(shown).toEqual(new Set(['on_duty']));
});

test('a shift six days off is reminded of and clocked in to with no network since', async () => {
  const startAt = at('06:00') + 6 * DAY;
  const duty = await guardAtPost({ startAt });
  await duty.set({ radio: 'airplane' });
  duty.killApp();

  duty.sleep(6 * DAY - 10 * MINUTE);
  expect(trayTitles()).toEqual(['Your shift starts at 06:00']);
  await duty.reopen();
  await duty.clock('clock_in');
  await duty.set({ radio: 'online' });

  expect((await duty.stored.shift()).clockInAt).toBe(
    toIso(startAt - 10 * MINUTE),
  );
});

test('roster changes show when the signal is back, and take their reminders along', async () => {
  const duty = await guardAtPost({ now: at('03:00') });
  await duty.set({ radio: 'airplane' });
  await duty.agency.commander.call(shiftCalls.cancel, {
    params: { id: duty.shift.id },
    body: {},
  });
  expect([duty.home().kind, fakePhone.scheduled.size]).toEqual([
    'too_early',
    1,
  ]);

  await duty.set({ radio: 'online' });

  expect([duty.home().kind, fakePhone.scheduled.size]).toEqual(['no_shift', 0]);
});
