import { SILENCE_MS } from '@guard/core/judge/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@guard/core/time/units';
import fc from 'fast-check';
import {
  advance,
  corrected,
  firstReckoning,
  reckoningFormat,
  resume,
  timeOf,
  type Reckoning,
} from './reckoning';

const START = Date.parse('2027-01-18T06:00:00+08:00');

const told = (current: Reckoning, serverTime: number) =>
  corrected(current, {
    serverTime,
    sentAt: current.phoneTime,
    receivedAt: current.phoneTime,
  });

const anchored = (uptime = DAY, serverTime = START) =>
  told(firstReckoning({ phoneTime: START, uptime }), serverTime);

const later = (last: Reckoning, passed: number) =>
  advance(last, {
    phoneTime: last.phoneTime + passed,
    uptime: last.uptime! + passed,
  });

const actsOf = (...kinds: string[]) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      passed: fc.integer({ min: SECOND, max: 5 * MINUTE }),
      stepped: fc.oneof(
        fc.integer({ min: -12 * MINUTE, max: 12 * MINUTE }),
        fc.constantFrom(SECOND, 9 * MINUTE, -2 * DAY, 2 * DAY + 9 * MINUTE),
      ),
    }),
    { minLength: 20, maxLength: 40 },
  );

function afterAct(last: Reckoning, { kind, passed, stepped }: any) {
  return (kind === 'running' ? advance : resume)(last, {
    phoneTime: last.phoneTime + passed + stepped,
    uptime: kind === 'rebooted' ? passed : last.uptime! + passed,
  });
}

test('while the phone stays on, no setting of its clock moves the time', () => {
  fc.assert(
    fc.property(actsOf('running', 'killed'), acts => {
      const passed = acts.reduce((sum, act) => sum + act.passed, 0);
      expect(timeOf(acts.reduce(afterAct, anchored(3 * DAY)))).toBe(
        START + passed,
      );
    }),
    { seed: 1 },
  );
});

test('with reboots too, all the steps together gain no more than one unflagged silence', () => {
  fc.assert(
    fc.property(actsOf('running', 'killed', 'rebooted'), acts => {
      let last = anchored(MINUTE);
      let gained = 0;
      for (const act of acts) {
        const next = afterAct(last, act);
        const gap = timeOf(next) - timeOf(last);
        expect(gap).toBeGreaterThanOrEqual(0);
        gained += gap > SILENCE_MS ? 0 : Math.max(0, gap - act.passed);
        last = next;
      }
      expect(gained).toBeLessThanOrEqual(SILENCE_MS);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a night switched off is seen, even once the new uptime has passed the old', () => {
  const morning = { phoneTime: START + 10 * HOUR, uptime: 2 * HOUR };

  expect(timeOf(resume(anchored(HOUR), morning))).toBe(START + 10 * HOUR);
});

test('the offset that version 1 stored still holds', () => {
  const value = { offset: -180_000, setBack: 0, unverified: false };
  const stored = reckoningFormat.open(1, { ...value, phoneTime: START });

  expect(
    resume(stored, { phoneTime: START + HOUR, uptime: 5 * DAY }),
  ).toMatchObject(value);
});

describe("when the server's clock moves", () => {
  test('a leap ahead is followed only once it has lasted an hour', () => {
    const leapt = told(anchored(), START + 10 * HOUR);
    const offsetAfter = (passed: number) =>
      told(later(leapt, passed), START + 10 * HOUR + passed).offset;

    expect([59 * MINUTE, HOUR].map(offsetAfter)).toEqual([0, 10 * HOUR]);
  });

  test('a phone that has drifted behind it is corrected at once', () => {
    expect(told(anchored(), START + 2 * MINUTE).offset).toBe(2 * MINUTE);
  });

  test.each([-10 * HOUR, 10 * HOUR])(
    'one that was %d ms out and is put right is followed at once',
    error => {
      expect(timeOf(told(anchored(DAY, START + error), START))).toBe(START);
    },
  );
});
