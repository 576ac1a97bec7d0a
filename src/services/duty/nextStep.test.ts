import { offsetBy } from '@guard/core/geofence/distance';
import { AGENCY_DEFAULTS } from '@guard/core/schemas/agency';
import { SECOND } from '@guard/core/time/units';
import { withHandovers, type DutyShift } from './dutyShift';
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
    {
      status: 'ready',
      fetchedAt: now,
      agency: AGENCY_DEFAULTS,
      shifts: withHandovers(shifts),
      news: [],
    },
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
  [
    'relieved with no clock-in',
    at('07:00'),
    [{ ...day, endedAt: at('06:20') }],
    'missed',
  ],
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
  const elsewhere = { ...evening, post: postAt(1000) };
  const begun = { ...evening, clockInAt: at('13:45') };
  const afterABreak = { ...evening, startAt: at('15:00') };

  // prettier-ignore
  test.each([
    ['the clock-in leads at the same post', '13:45', evening, ['clock_in evening', 'clock_out day']],
    ['after it, the old shift asks for nothing', '13:50', begun, ['clock_out evening']],
    ['nor at its end', '14:00', begun, ['clock_out evening']],
    ['another post waits until the end', '13:45', elsewhere, ['clock_out day', 'clock_in evening']],
    ['and then leads, wherever the guard is', '14:00', elsewhere, ['clock_in evening', 'clock_out day']],
    ['with a break between, the guard clocks out', '14:00', afterABreak, ['clock_out day']],
  ])('%s', (_, time, next, offered) => {
    const step = stepAt(at(time), [working, next]) as ClockStep;
    expect(
      [step, step.other].flatMap(action => action ? `${action.event} ${action.shift.id}` : []),
    ).toEqual(offered);
  });
});
