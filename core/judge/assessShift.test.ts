import { describe, expect, test } from 'vitest';
import type { Verdict } from '../geofence/aor';
import { HOUR, MINUTE, SECOND } from '../time/units';
import { assessShift } from './assessShift';
import { shiftFacts, type ShiftFacts } from './facts';
import type { JudgedPing } from './judgedPing';
import { excursionAt } from './judgeShift';
import { foldTrail } from './trail';

const at = (time: string) => Date.parse(`2027-01-11T${time}+08:00`);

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

type Stretch = [Verdict | 'silent' | 'mocked', string, string?];

/** Inside all day, but for the stretches given; both their ends are included. */
function pings(stretches: Stretch[], everyMs = MINUTE): JudgedPing[] {
  const made: JudgedPing[] = [];
  for (let time = at('05:30'); time <= at('15:00'); time += everyMs) {
    const [sort = 'inside'] =
      stretches.find(
        ([, from, to = from]) => at(from) <= time && time <= at(to),
      ) ?? [];
    if (sort === 'mocked') {
      made.push({
        at: time,
        verdict: 'outside',
        mocked: true,
        clearlyOutside: true,
      });
    } else if (sort !== 'silent') {
      made.push({
        at: time,
        verdict: sort,
        clearlyOutside: sort === 'outside',
      });
    }
  }
  return made;
}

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

test.each<[string, ShiftFacts, JudgedPing[], string[], number]>([
  [
    'outside for ten minutes',
    shift(),
    pings([['outside', '10:00', '10:09']]),
    ['aor_breach 600'],
    470,
  ],
  [
    'outside for exactly the grace time',
    shift(),
    pings([['outside', '10:00', '10:01']]),
    [],
    480,
  ],
  [
    'outside for three minutes',
    shift(),
    pings([['outside', '10:00', '10:02']]),
    ['aor_breach 180'],
    477,
  ],
  [
    'outside on two pings five minutes apart',
    shift(),
    pings([['outside', '10:00', '10:05']], 5 * MINUTE),
    ['aor_breach 600'],
    470,
  ],
  [
    'two outside pings with unknown ones between',
    shift(),
    pings([
      ['unknown', '10:01', '10:08'],
      ['outside', '10:00', '10:09'],
    ]),
    [],
    480,
  ],
  [
    'exactly ten minutes between pings',
    shift(),
    pings([['silent', '10:01', '10:09']]),
    [],
    480,
  ],
  [
    '25 minutes between pings',
    shift(),
    pings([['silent', '10:01', '10:24']]),
    ['stale_location 1500'],
    455,
  ],
  [
    'the same, with the missing pings last',
    shift(),
    [...pings([['silent', '10:01', '10:24']]), ...pings([])],
    [],
    480,
  ],
  [
    'outside and then silent',
    shift(),
    pings([
      ['outside', '10:00', '10:05'],
      ['silent', '10:06', '10:29'],
    ]),
    ['aor_breach 1800', 'stale_location 1500'],
    450,
  ],
  [
    'outside across the start',
    shift({ clockInAt: at('05:35') }),
    pings([['outside', '05:45', '06:19']]),
    ['aor_breach 2100'],
    460,
  ],
  [
    'silent from five minutes before the end, with no clock-out',
    shift({ clockOutAt: null }),
    pings([['silent', '13:56', '15:00']]),
    ['stale_location 3900', 'missed_clock_out 0'],
    475,
  ],
])('%s', (_name, facts, given, flags, verifiedMin) => {
  const judged = afterwards(facts, given);
  expect(durations(judged)).toEqual(flags);
  expect(judged).toMatchObject({
    status: 'completed',
    verifiedMin,
    deductedMin: 480 - verifiedMin,
  });
});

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
    expect(
      marked(clear.map(ping => ({ ...ping, clearlyOutside: false }))),
    ).toBe(true);
    expect(marked(thenUnknown('10:05'))).toBe(false);
    expect(marked(thenUnknown('10:06'))).toBe(true);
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
