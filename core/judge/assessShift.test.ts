import { describe, expect, test } from 'vitest';
import { HOUR, SECOND } from '../time/units';
import { assessShift } from './assessShift';
import { shiftFacts, type ShiftFacts } from './facts';
import type { JudgedPing } from './judgedPing';
import { excursionAt } from './judgeShift';
import { at, pingsWith as pings, type Stretch } from './testing/workedExamples';
import { foldTrail } from './trail';

/** 06:00 to 14:00 with a grace of 120 s, clocked in and out on the dot. */
const shift = (changes: Partial<ShiftFacts> = {}) =>
  shiftFacts({
    startAt: at('06:00'),
    endAt: at('14:00'),
    graceSec: 120,
    clockInAt: at('06:00'),
    clockOutAt: at('14:00'),
    ...changes,
  });

const afterwards = (facts: ShiftFacts, given: JudgedPing[]) =>
  assessShift(facts, given, at('16:00'));

const durations = ({ flags }: ReturnType<typeof assessShift>) =>
  flags.map(
    flag =>
      `${flag.kind} ${flag.closedAt === null ? 'lasting' : (flag.closedAt - flag.openedAt) / SECOND}`,
  );

/** What is known at `now` of a shift that is still open. */
const during = (given: JudgedPing[], now: number, changes = {}) =>
  assessShift(
    shift({ clockOutAt: null, ...changes }),
    given.filter(ping => ping.at <= now),
    now,
  );

describe('as time passes', () => {
  const outside = pings([['outside', '10:00', '10:02']]);

  test('the map turns red at once, and the flag opens just after the grace time', () => {
    expect(during(outside, at('10:00')).liveState).toBe('outside');
    expect(during(outside, at('10:02'))).toMatchObject({
      flags: [],
      nextDeadline: at('10:02') + 1,
    });
    expect(durations(during(outside, at('10:02') + 1))).toEqual([
      'aor_breach lasting',
    ]);
  });

  test('silence is stale only past ten minutes', () => {
    const silent = pings([['silent', '10:01', '15:00']]);
    expect(during(silent, at('10:10'))).toMatchObject({
      liveState: 'on_post',
      verifiedMin: 250,
    });
    expect(during(silent, at('10:10') + 1)).toMatchObject({
      liveState: 'stale',
      verifiedMin: 240,
      deductedMin: 10,
    });
  });

  test('a shift with no clock-in is flagged, then missed', () => {
    const absent = (now: number) => during([], now, { clockInAt: null });
    expect(absent(at('05:30') - 1).liveState).toBeNull();
    expect(absent(at('05:30')).liveState).toBe('not_clocked_in');
    expect(absent(at('06:15')).flags).toEqual([]);
    expect(durations(absent(at('06:15') + 1))).toEqual([
      'missed_clock_in lasting',
    ]);
    expect(absent(at('14:00')).status).toBe('scheduled');
    expect(absent(at('14:00') + 1)).toMatchObject({
      status: 'missed',
      flags: [{ openedAt: at('06:15'), closedAt: at('14:00') }],
      verifiedMin: 0,
      nextDeadline: null,
    });
  });

  test('an open shift closes an hour after its end', () => {
    expect(during(pings([]), at('15:00') - 1).status).toBe('active');
    expect(during(pings([]), at('15:00')).close).toEqual({
      at: at('15:00'),
      by: 'auto',
    });
  });

  test('the grace left counts down for a guard who stays outside', () => {
    const facts = shift({ clockOutAt: null });
    const trail = foldTrail(facts, [{ at: at('06:05'), verdict: 'outside' }]);
    expect(excursionAt(facts, foldTrail(facts), at('06:05'))).toBeNull();
    expect(excursionAt(facts, trail, at('06:06:30'))).toEqual({
      since: at('06:05'),
      inBreach: false,
      graceLeftMs: 30 * SECOND,
    });
  });
});

describe('runs', () => {
  test('one short of a breach is forgotten after ten minutes', () => {
    const twice = (second: string, last: string) =>
      pings([
        ['outside', '10:00'],
        ['outside', second, last],
        ['unknown', '10:01', last],
      ]);
    expect(durations(afterwards(shift(), twice('10:10', '10:11')))).toEqual([
      'aor_breach 720',
    ]);
    expect(durations(afterwards(shift(), twice('10:11', '10:12')))).toEqual([]);
  });

  test('a breach is marked as possibly GPS error when its pings cannot carry it', () => {
    const marked = (given: JudgedPing[]) =>
      afterwards(shift(), given).flags[0]?.possiblyGpsError;
    const clear = pings([['outside', '10:00', '10:09']]);
    const thenUnknown = (to: string) =>
      pings([
        ['outside', '10:00', '10:02'],
        ['unknown', '10:03', to],
      ]);
    expect(marked(clear)).toBe(false);
    expect(marked(pings([['just outside', '10:00', '10:09']]))).toBe(true);
    expect(marked(thenUnknown('10:05'))).toBe(false);
    expect(marked(thenUnknown('10:06'))).toBe(true);
  });
});

describe('weak fixes', () => {
  const OUT: Stretch = ['outside', '10:00', '10:04'];

  test.each<[string, Stretch[], string[]]>([
    [
      'near for exactly ten minutes ends no run',
      [OUT, ['near', '10:05', '10:15']],
      ['aor_breach 960'],
    ],
    [
      'near for longer ends it at the first',
      [OUT, ['near', '10:05', '10:16']],
      ['aor_breach 300'],
    ],
    [
      'any other ping starts the count again',
      [OUT, ['at 0, 0', '10:10'], ['near', '10:05', '10:22']],
      ['aor_breach 660'],
    ],
    [
      'leaving again has its own grace time',
      [OUT, ['near', '10:05', '10:16'], ['outside', '10:17', '10:18']],
      ['aor_breach 300'],
    ],
    ['far for exactly ten minutes is no flag', [['far', '10:00', '10:10']], []],
    [
      'far after a run that is no breach is one',
      [
        ['outside', '10:00'],
        ['far', '10:01', '10:12'],
      ],
      ['probably_away 720'],
    ],
  ])('%s', (_name, stretches, flags) => {
    expect(durations(afterwards(shift(), pings(stretches)))).toEqual(flags);
  });

  test('a jump is impossible past 1 km and 50 m for each second since the last inside ping', () => {
    const marked = (outsideM: number) =>
      afterwards(
        shift(),
        pings([OUT]).map(ping =>
          ping.at === at('10:00') ? { ...ping, outsideM } : ping,
        ),
      ).flags[0]?.possiblyGpsError;
    expect([marked(4000), marked(4000.1)]).toEqual([false, true]);
  });
});

describe('flags that deduct nothing', () => {
  test('unknown pings are paid as unconfirmed, and flagged past 30 minutes', () => {
    const weak = (to: string) =>
      afterwards(shift(), pings([['unknown', '10:00', to]]));
    expect(weak('10:30')).toMatchObject({
      flags: [],
      verifiedMin: 480,
      unconfirmedMin: 31,
    });
    expect(durations(weak('10:31'))).toEqual(['weak_location 1920']);
    expect(weak('10:31').unconfirmed).toEqual([
      { from: at('10:00'), to: at('10:32') },
    ]);
  });

  test('mocked pings are flagged, and are also outside', () => {
    const judged = afterwards(shift(), pings([['mocked', '10:00', '10:04']]));
    expect(durations(judged)).toEqual(['aor_breach 300', 'mock_location 300']);
  });

  test('mocked clock-ins make one flag, which the real clock-in closes', () => {
    const facts = shift({ mockedEventsAt: [at('05:52'), at('05:50')] });
    expect(durations(afterwards(facts, pings([])))).toEqual([
      'mock_location 600',
    ]);
  });

  test('a clock-in is late only past 15 minutes', () => {
    const inAt = (clockInAt: number) =>
      durations(afterwards(shift({ clockInAt }), pings([])));
    expect(inAt(at('06:15'))).toEqual([]);
    expect(inAt(at('06:15:01'))).toEqual(['missed_clock_in 1']);
  });

  test('a cancelled shift is not missed', () => {
    const facts = shift({ clockInAt: null, clockOutAt: null, cancelled: true });
    expect(afterwards(facts, [])).toMatchObject({
      status: 'cancelled',
      flags: [],
    });
  });
});

describe('minutes', () => {
  test('are rounded once, half up', () => {
    const verifiedFrom = (clockInAt: number) =>
      afterwards(shift({ clockInAt }), pings([])).verifiedMin;
    expect(verifiedFrom(at('06:00:30'))).toBe(480);
    expect(verifiedFrom(at('06:00:30') + 1)).toBe(479);
  });

  test("stop at a commander's end, even when a clock-out follows", () => {
    const judged = afterwards(
      shift({ endedAt: at('06:00') + 3 * HOUR }),
      pings([['outside', '09:00', '14:00']]),
    );
    expect(judged).toMatchObject({
      close: { by: 'commander' },
      flags: [],
      verifiedMin: 180,
    });
  });
});
