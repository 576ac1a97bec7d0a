import { claimCalls } from '@guard/core/api/claims';
import { dutyCalls } from '@guard/core/api/duty';
import { shiftCalls } from '@guard/core/api/shifts';
import { HOUR, MINUTE, SECOND, toIso } from '@guard/core/time/units';
import { fakePhone } from '../../testing/native/fakePhone';
import {
  at,
  guardAtPost,
  place,
  trayTitles,
  type GuardAtPost,
} from './testing/guardAtPost';

const order = ({ agency, shift }: GuardAtPost, call: any, body: object) =>
  agency.commander.call(call, { params: { id: shift.id }, body } as never);

const relieve = async (duty: GuardAtPost) =>
  order(duty, shiftCalls.relieve, {
    memberId: (await duty.agency.addGuard()).id,
    reason: 'No answer',
  });

const CHANGES = [
  [
    'Your shift was cancelled',
    (duty: GuardAtPost) => order(duty, shiftCalls.cancel, {}),
  ],
  [
    'Your shift was changed',
    (duty: GuardAtPost) =>
      order(duty, shiftCalls.update, {
        startAt: toIso(at('14:00')),
        endAt: toIso(at('22:00')),
      }),
  ],
  ['You were relieved', relieve],
] as const;

test.each(CHANGES)(
  '%s: a clock-in made unawares becomes a claim, and is the one rejection',
  async (title, change) => {
    const duty = await guardAtPost();
    await duty.set({ radio: 'airplane' });
    await duty.pass(MINUTE, MINUTE);
    await change(duty);
    await duty.pass(MINUTE, MINUTE);
    await duty.clock('clock_in');
    await duty.pass(5 * MINUTE + SECOND, MINUTE);
    await duty.clock('clock_out');

    await duty.set({ radio: 'online' });

    expect(duty.app.outboxStore.get().rejected).toMatchObject([
      { kind: 'clock_in', claimedShiftId: duty.shift.id },
    ]);
    expect(trayTitles()).toContain(title);
    expect(fakePhone.tray()).toContainEqual({
      title: 'Your clock-in was not accepted',
      body: expect.stringContaining('goes to HR as a claim'),
    });
    const { hr } = duty.agency;
    const { items } = await hr.call(shiftCalls.list, {
      query: { memberId: duty.guard.id },
    });
    const cancelled = await hr.call(shiftCalls.list, {
      query: { memberId: duty.guard.id, status: 'cancelled' },
    });
    const [{ id }] = [...cancelled.items, ...items] as any;
    expect(
      (await hr.call(claimCalls.list, { params: { id } })).items,
    ).toMatchObject([{ source: 'phone', minutes: 5 }]);
  },
);

test.each(CHANGES)(
  '%s: the guard is told once, and is no longer asked to clock in',
  async (title, change) => {
    const duty = await guardAtPost({ now: at('05:49') });
    await duty.passTo(at('06:01'), 6 * MINUTE);
    expect(trayTitles()).toEqual(['Your shift starts at 06:00']);

    await change(duty);
    await duty.pass(30 * SECOND);

    expect(trayTitles()).toEqual([title]);
    expect(duty.home().kind).not.toBe('clock_in');
    fakePhone.displayed.clear();
    await duty.restart();
    expect(trayTitles()).toEqual([]);
    expect(duty.app.dutyStore.get().news).toHaveLength(1);
  },
);

test.each(['online', 'airplane'] as const)(
  'a handover to another post is one clock-in and nothing else: %s',
  async radio => {
    const duty = await guardAtPost({ now: at('06:55'), endAt: at('07:00') });
    const { agency, guard } = duty;
    const post = await agency.addPost({ center: place(900) });
    const next = await agency.addShift({ guard, post, startAt: at('07:00') });
    await duty.clock('clock_in');
    await duty.set({ radio });
    await duty.passTo(at('07:00:10'), MINUTE);

    await duty.set({ position: place(900) });
    await duty.passTo(at('07:04'), 15 * SECOND);
    expect(duty.home()).toMatchObject({
      kind: 'clock_in',
      shift: { id: next.id },
    });
    await duty.clock('clock_in', { shiftId: next.id });
    await duty.pass(2 * MINUTE, 15 * SECOND);
    expect(duty.home()).toMatchObject({ kind: 'on_duty', other: null });
    await duty.set({ radio: 'online' });

    expect([trayTitles(), fakePhone.vibrations]).toEqual([[], 0]);
    expect(duty.app.outboxStore.get().rejected).toEqual([]);
    expect((await duty.stored.shift()).closedBy).toBe('handover');
    expect(
      (await duty.stored.flags()).filter(flag => !flag.withdrawn),
    ).toMatchObject([{ kind: 'missed_clock_in' }]);
  },
);

test('a guard who is moved is told where to go, and nothing is rejected', async () => {
  const duty = await guardAtPost();
  await duty.clock('clock_in');
  await duty.pass(90 * SECOND, 30 * SECOND);
  const post = await duty.agency.addPost({
    name: 'Sample Bank',
    center: place(900),
  });
  await order(duty, dutyCalls.end, {
    note: 'Needed at the bank',
    moveTo: { postId: post.id, endAt: toIso(at('14:00')) },
  });

  await duty.pass(MINUTE, 30 * SECOND);

  expect(trayTitles()).toEqual(['Go to Sample Bank']);
  expect(duty.app.outboxStore.get().rejected).toEqual([]);
  expect(duty.home()).toMatchObject({
    kind: 'clock_in',
    shift: { afterMove: true },
  });
});

test('tracking resumes when a shift that closed by itself is extended', async () => {
  const duty = await guardAtPost({ now: at('06:59'), endAt: at('07:00') });
  await duty.clock('clock_in');
  await duty.set({ radio: 'airplane' });
  await duty.passTo(at('08:00:10'), HOUR);
  await duty.passTo(at('08:20'), HOUR);
  await duty.set({ radio: 'online' });
  expect(duty.app.trackingStore.get()).toBeNull();

  await order(duty, shiftCalls.update, { endAt: toIso(at('10:00')) });
  await duty.pass(90 * SECOND);

  expect(duty.home().kind).toBe('on_duty');
  expect(trayTitles()).toEqual(['Your shift now ends at 10:00']);
  expect(Date.parse((await duty.stored.pings()).at(-1)!.at)).toBeGreaterThan(
    at('08:20'),
  );
  // The untracked time is already a claim, so the guard is not told that it is lost.
  expect(duty.app.silenceLog.get().gaps).toEqual([]);
});
