import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time/units';
import {
  eventRefusal,
  pingRefusal,
  type ClockEvent,
  type Refusal,
} from './admission';
import { shiftFacts, type ShiftFacts } from './facts';

const startAt = Date.UTC(2027, 0, 11);
const endAt = startAt + 8 * HOUR;
const scheduled = shiftFacts({ startAt, endAt, graceSec: 120 });
const active = { ...scheduled, clockInAt: startAt };
const completed = { ...active, clockOutAt: endAt };

const clockIn: ClockEvent = {
  kind: 'clock_in',
  at: startAt,
  biometricOk: true,
  verdict: 'inside',
  mocked: false,
};
const out = { kind: 'clock_out' } as const;
const mocked = { mocked: true, verdict: 'outside' } as const;

test.each<[string, ShiftFacts, Partial<ClockEvent>, Refusal | null]>([
  ['in, 30 min early', scheduled, { at: startAt - 30 * MINUTE }, null],
  [
    'in, any earlier',
    scheduled,
    { at: startAt - 30 * MINUTE - 1 },
    'too_early',
  ],
  ['in, at the end', scheduled, { at: endAt }, null],
  ['in, any later', scheduled, { at: endAt + 1 }, 'shift_over'],
  ['in, twice', active, {}, 'already_clocked_in'],
  ['in, cancelled', { ...scheduled, cancelled: true }, {}, 'shift_cancelled'],
  ['in, no biometric', scheduled, { biometricOk: false }, 'no_biometric'],
  ['in, weak fix', scheduled, { verdict: 'unknown' }, 'weak_gps'],
  ['in, outside', scheduled, { verdict: 'outside' }, 'outside_aor'],
  ['in, mocked', scheduled, mocked, null],
  [
    'in, mocked and no biometric',
    scheduled,
    { ...mocked, biometricOk: false },
    'no_biometric',
  ],
  ['out, with no clock-in', scheduled, out, 'not_clocked_in'],
  ['out, at the clock-in', active, out, null],
  ['out, before it', active, { ...out, at: startAt - 1 }, 'before_clock_in'],
  ['out, an hour late', active, { ...out, at: endAt + HOUR }, null],
  ['out, any later', active, { ...out, at: endAt + HOUR + 1 }, 'too_late'],
  ['out, twice', completed, out, 'already_clocked_out'],
])('clock %s', (_name, facts, changes, refusal) => {
  expect(
    eventRefusal(facts, { ...clockIn, ...changes }, endAt + 2 * HOUR),
  ).toBe(refusal);
});

test.each<[number, Refusal | null]>([
  [startAt + DAY, null],
  [startAt + DAY + 1, 'too_old'],
  [startAt - MINUTE, null],
  [startAt - MINUTE - 1, 'in_future'],
])('an event may be a day old or a minute ahead (%#)', (now, refusal) => {
  expect(eventRefusal(scheduled, clockIn, now)).toBe(refusal);
});

test.each<[number, Refusal | null]>([
  [startAt + 7 * DAY, null],
  [startAt + 7 * DAY + 1, 'ping_too_old'],
  [startAt - MINUTE, null],
  [startAt - MINUTE - 1, 'in_future'],
])('a ping may be a week old or a minute ahead (%#)', (now, refusal) => {
  expect(pingRefusal(scheduled, startAt, now)).toBe(refusal);
});

test.each<[ShiftFacts, number, Refusal | null]>([
  [scheduled, startAt - 30 * MINUTE, null],
  [scheduled, startAt - 30 * MINUTE - 1, 'before_shift'],
  [scheduled, endAt + HOUR, null],
  [scheduled, endAt + HOUR + 1, 'after_close'],
  [completed, endAt, null],
  [completed, endAt + 1, 'after_close'],
  [{ ...active, endedAt: startAt + HOUR }, startAt + HOUR + 1, 'after_close'],
])(
  'a ping is stored from the opening to the close (%#)',
  (facts, at, refusal) => {
    expect(pingRefusal(facts, at, endAt + 2 * HOUR)).toBe(refusal);
  },
);
