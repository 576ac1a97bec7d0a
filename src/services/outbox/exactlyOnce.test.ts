import { MINUTE, SECOND } from '@guard/core/time/units';
import fc from 'fast-check';
import { fakePhone } from '../../testing/native/fakePhone';
import { at, guardAtPost, place } from '../duty/testing/guardAtPost';

const mishap = fc.record({
  radio: fc.constantFrom(
    'online',
    'online',
    'airplane',
    'dead_wifi',
    'portal',
    'replies_lost' as const,
  ),
  eastM: fc.constantFrom(0, 0, 300),
  seconds: fc.integer({ min: 1, max: 200 }),
  kill: fc.oneof(
    fc.constantFrom(
      'no' as const,
      'at the end' as const,
      'mid-request' as const,
    ),
    // Just before the app's nth write from now.
    fc.integer({ min: 1, max: 12 }),
  ),
});

const shifts = fc.sample(fc.array(mishap, { minLength: 10, maxLength: 14 }), {
  seed: 15,
  numRuns: 8,
});

test.each(shifts.map((mishaps, run) => ({ run, mishaps })))(
  'whatever is cut, lost or killed, the server ends with every item exactly once (run $run)',
  async ({ mishaps }) => {
    const duty = await guardAtPost({ endAt: at('07:00') });
    const written = new Set<string>();
    let writesLeft = Infinity;
    let killed = false;

    function noteWritten() {
      for (const [key, text] of fakePhone.files.get('outbox') ?? []) {
        if (key.startsWith('item/')) {
          written.add(JSON.parse(text).value.id);
        }
      }
    }
    function kill() {
      killed = true;
      fakePhone.kill();
    }
    fakePhone.beforeWrite = () => {
      noteWritten();
      if (--writesLeft === 0) {
        kill();
      }
    };
    async function suffer(
      { radio, eastM, seconds, kill: when }: (typeof mishaps)[number],
      act?: () => Promise<unknown>,
    ) {
      writesLeft = typeof when === 'number' ? when : Infinity;
      await duty.set({
        radio,
        position: place(act ? 0 : eastM),
        intercept: () => void (when === 'mid-request' && kill()),
      });
      await act?.();
      await duty.pass(seconds * SECOND, 20 * SECOND);
      writesLeft = Infinity;
      fakePhone.intercept = null;
      if (killed || when === 'at the end') {
        killed = false;
        await duty.restart();
      }
    }
    /** As a guard does, it tries again until Home says that it is done. */
    async function clock(
      kind: 'clock_in' | 'clock_out',
      done: string,
      first = 0,
    ) {
      for (let index = first; duty.home().kind !== done; index++) {
        const calm = {
          radio: 'online',
          eastM: 0,
          seconds: 5,
          kill: 'no',
        } as const;
        await suffer(index < first + 2 ? mishaps[index]! : calm, async () => {
          const release = duty.app.holdPosition();
          jest.advanceTimersByTime(5 * SECOND);
          const selfieBase64 = duty.sampleSelfie();
          void duty.app
            .recordClockEvent({ shiftId: duty.shift.id, kind, selfieBase64 })
            .then(release);
          await duty.pass(2 * SECOND);
        });
      }
    }

    await clock('clock_in', 'on_duty');
    for (const each of mishaps.slice(2, -2)) {
      await suffer(each);
    }
    await clock('clock_out', 'done', mishaps.length - 2);
    await duty.set({ radio: 'online' });
    await duty.pass(3 * MINUTE, 20 * SECOND);
    noteWritten();

    const events = await duty.stored.events();
    const stored = [...events, ...(await duty.stored.pings())].map(
      ({ id }) => id,
    );
    expect(events.map(event => event.kind)).toEqual(['clock_in', 'clock_out']);
    expect(stored.length).toBeGreaterThan(8);
    expect(stored.sort()).toEqual([...written].sort());
    expect(duty.app.outboxStore.get()).toMatchObject({
      pingCount: 0,
      events: [],
      rejected: [],
    });
    expect(
      [...fakePhone.files.get('outbox')!.keys()].filter(key =>
        key.startsWith('item/'),
      ),
    ).toEqual([]);
  },
);
