import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLAIM_SOURCES } from '../schemas/claim';
import { mergeSpans, totalMs } from '../time/spans';
import { type LineInReview, openCauses } from './causes';
import { claimedMinutes } from './claims';
import { paidMinutes, withGrant } from './paidTime';
import {
  anyJudgedTime,
  anyOverride,
  judged,
  lostTo,
  span,
  spansWithin,
} from './testing/times';

const at = (times: string) =>
  span(...(times.split('–').map(time => `01-11 ${time}`) as [string, string]));
const SHIFT = at('06:00–14:00');

const lineWith = ({ triage, ...more }: any): LineInReview => ({
  time: judged(SHIFT),
  triage: { upheld: [], disputed: [], gpsErrors: [], ...triage },
  claims: [],
  decisions: [],
  heldElsewhere: [],
  marks: [],
  explanations: [],
  answered: [],
  override: null,
  lateToleranceMin: 10,
  ...more,
});

const claim = (source: string, times: string) => ({
  id: source,
  source,
  spans: [at(times)],
});
const present = (times: string) => ({ time: judged(SHIFT, at(times)) });
const losing = (...lost) => ({ time: judged(SHIFT, SHIFT, lost) });
const silence = (cause: string | null, times = '10:00–10:30') => ({
  ...lostTo('stale', at(times)),
  cause,
});
const breach = lostTo('breach', at('09:50–10:30'));
const missed = { time: judged(SHIFT, null) };

test.each<[string, object, string]>([
  ['offline', { marks: ['offline'] }, ''],
  ['10 min short in all', present('06:06–13:56'), ''],
  ['11 min short in all', present('06:06–13:55'), 'late 11'],
  ['a no-show', missed, 'absent 480'],
  ['a no-show who was relieved', { ...missed, marks: ['relieved'] }, ''],
  [
    'relieved after a clock-in',
    { ...present('06:00–13:55'), marks: ['ended_by_commander', 'relieved'] },
    'ended 5',
  ],
  ['a breach', losing(breach), 'breach 40'],
  ['an upheld breach', { ...losing(breach), triage: { upheld: [breach] } }, ''],
  [
    'an upheld breach that the guard disputes',
    {
      ...losing(breach),
      triage: { upheld: [breach], disputed: [breach] },
      explanations: ['Sample'],
    },
    'explained 40',
  ],
  [
    'an upheld breach that the guard claims',
    {
      ...losing(breach),
      triage: { upheld: [breach] },
      claims: [claim('guard', '10:00–10:30')],
    },
    'guard_claim 30',
  ],
  [
    'a battery that died outside',
    losing(breach, silence('battery_died')),
    'breach 40',
  ],
  [
    'location off after a possible GPS error',
    {
      ...losing(breach, silence('location_off')),
      triage: { gpsErrors: [breach] },
    },
    'location_off 30, gps_error 10',
  ],
  ['a silence with no note', losing(silence(null)), 'silence 30'],
  [
    'a battery that stayed dead',
    {
      ...losing(silence('battery_died', '13:00–14:00')),
      marks: ['auto_closed'],
    },
    'battery_died 60',
  ],
  ['a forgotten clock-out', { marks: ['auto_closed'] }, 'no_clock_out 480'],
  [
    'a commander who backs part of a claim',
    {
      ...missed,
      claims: [
        claim('guard', '06:05–14:00'),
        claim('commander', '06:05–12:00'),
      ],
    },
    'commander_claim 355, guard_claim 120',
  ],
  [
    'a face on a shift with no other fault',
    { marks: ['face_mismatch'] },
    'face 480',
  ],
])('%s', (_, facts, causes) => {
  expect(
    openCauses(lineWith(facts))
      .map(({ cause, minutes }) => `${cause} ${minutes}`)
      .join(', '),
  ).toBe(causes);
});

test('causes share no time, each adds what it says, and a claim that would add anything is among them', () => {
  const anyClaim = fc.record({
    id: fc.uuid(),
    source: fc.constantFrom(...CLAIM_SOURCES),
    spans: spansWithin(SHIFT),
  });
  const anyLine = fc.record({
    time: anyJudgedTime(SHIFT),
    override: anyOverride(SHIFT),
    claims: fc.array(anyClaim, { maxLength: 3 }),
    triage: fc.record({
      upheld: spansWithin(SHIFT),
      disputed: spansWithin(SHIFT),
      gpsErrors: spansWithin(SHIFT),
    }),
  });
  fc.assert(
    fc.property(anyLine.map(lineWith), line => {
      const { time, override } = line;
      const causes = openCauses(line).filter(({ spans }) => spans.length > 0);
      const all = causes.flatMap(({ spans }) => spans);
      expect(totalMs(mergeSpans(all))).toBe(totalMs(all));
      for (const { spans, minutes } of causes) {
        expect(
          paidMinutes(time, withGrant(time, override, 'flags', spans)),
        ).toBe(paidMinutes(time, override) + minutes);
      }
      expect(causes.some(({ cause }) => cause.endsWith('claim'))).toBe(
        claimedMinutes(line) > 0,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
