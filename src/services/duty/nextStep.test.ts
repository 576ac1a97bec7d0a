import { offsetBy } from '@guard/core/geofence/distance';
import { AGENCY_DEFAULTS } from '@guard/core/schemas/agency';
import { SECOND } from '@guard/core/time/units';
import type { DutyShift } from './dutyShift';
import { nextStep, type ClockStep } from './nextStep';

const CENTER = { lat: 14.5547, lng: 121.0244 };
const at = (time: string, day = 18) =>
  Date.parse(`2027-01-${day}T${time}:00+08:00`);
const postAt = (eastM: number): DutyShift['post'] => ({
  id: `post-${eastM}`,
  name: 'Sample Post',
  client: 'Sample Client',
  aor: { shape: 'circle', center: offsetBy(CENTER, eastM, 0), radiusM: 100 },
});

const day: DutyShift = {
  id: 'day',
  startAt: at('06:00'),
  endAt: at('14:00'),
  graceSec: 120,
  clockInAt: null,
  closedAt: null,
  closedBy: null,
  post: postAt(0),
};
const working = { ...day, clockInAt: at('06:00') };
const done = {
  ...working,
  closedAt: at('14:00'),
  closedBy: 'clock_out' as const,
};
const evening = {
  ...day,
  id: 'evening',
  startAt: at('14:00'),
  endAt: at('22:00'),
};
const tomorrow = {
  ...day,
  id: 'tomorrow',
  startAt: at('06:00', 19),
  endAt: at('14:00', 19),
};

function stepAt(
  now: number,
  shifts: DutyShift[],
  { eastM = 0, ...fix }: any = {},
) {
  return nextStep(
    { status: 'ready', fetchedAt: now, agency: AGENCY_DEFAULTS, shifts },
    {
      fix: {
        ...offsetBy(CENTER, eastM, 0),
        accuracyM: 8,
        mocked: false,
        at: now,
        ...fix,
      },
      trouble: null,
    },
    now,
  );
}

test.each([
  ['no shift', at('06:00'), [], 'no_shift'],
  ['a shift in two days', at('05:00', 16), [day], 'no_shift'],
  ['31 min before the start', at('05:29'), [day], 'too_early'],
  ['30 min before the start', at('05:30'), [day], 'clock_in'],
  ['the last moment to clock in', at('14:00'), [day], 'clock_in'],
  ['past the end with no clock-in', at('14:01'), [day, tomorrow], 'missed'],
  ['clocked in', at('13:59'), [working], 'on_duty'],
  ['the end', at('14:00'), [working], 'clock_out'],
  ['an hour past the end', at('15:00'), [working], 'done'],
  ['clocked out', at('14:01'), [done, tomorrow], 'done'],
  ['the night after', at('23:00'), [done, tomorrow], 'too_early'],
])('%s', (_, now, shifts, kind) => {
  expect(stepAt(now, shifts).kind).toBe(kind);
});

test('with nothing stored, Home is loading or has failed', () => {
  const kindWhen = (status: 'loading' | 'failed') =>
    nextStep(
      { status, fetchedAt: null, agency: null, shifts: [] },
      { fix: null, trouble: null },
      0,
    ).kind;
  expect([kindWhen('loading'), kindWhen('failed')]).toEqual([
    'loading',
    'unavailable',
  ]);
});

test.each([
  ['inside', {}, { kind: 'ready' }],
  ['mocked, inside', { mocked: true }, { kind: 'ready' }],
  ['30 s old', { at: at('06:00') - 30 * SECOND }, { kind: 'ready' }],
  ['31 s old', { at: at('06:00') - 31 * SECOND }, { kind: 'finding' }],
  ['of unknown accuracy', { accuracyM: -1 }, { kind: 'finding' }],
  ['weak', { accuracyM: 51 }, { kind: 'weak', accuracyM: 51, neededM: 50 }],
  [
    '300 m east of the boundary',
    { eastM: 400 },
    {
      kind: 'outside',
      distanceM: expect.closeTo(300, 0),
      bearingDeg: expect.closeTo(270, 0),
    },
  ],
])('a fix that is %s', (_, fix, readiness) => {
  expect(stepAt(at('06:00'), [day], fix)).toMatchObject({ readiness });
});

describe('at a handover between two shifts of one guard', () => {
  const order = (...args: Parameters<typeof stepAt>) => {
    const { event, shift, other } = stepAt(...args) as ClockStep;
    return [`${event} ${shift.id}`, `${other?.event} ${other?.shift.id}`];
  };
  const elsewhere = { ...evening, post: postAt(1000) };

  test('the clock-in leads at the same post, so that no minute falls between', () => {
    expect(order(at('13:45'), [working, evening])).toEqual([
      'clock_in evening',
      'clock_out day',
    ]);
    expect(
      order(at('14:00'), [working, { ...evening, clockInAt: at('13:45') }]),
    ).toEqual(['clock_out day', 'clock_out evening']);
  });

  test('at the first post, its duty and its clock-out lead', () => {
    expect(order(at('13:45'), [working, elsewhere])[0]).toBe('clock_out day');
    expect(order(at('14:00'), [working, elsewhere])[0]).toBe('clock_out day');
  });

  test('a forgotten clock-out does not stand in the way at the next post', () => {
    const there = { eastM: 1000 };
    expect(order(at('14:10'), [working, elsewhere], there)[0]).toBe(
      'clock_in evening',
    );
    expect(
      order(
        at('14:20'),
        [working, { ...elsewhere, clockInAt: at('14:10') }],
        there,
      )[0],
    ).toBe('clock_out evening');
  });
});
