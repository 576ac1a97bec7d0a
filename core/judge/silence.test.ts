import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../time/units';
import { reasonForSilence } from './silence';

const note = (
  minute: number,
  kind: string,
  batteryPct: number | null = 60,
) => ({
  at: minute * MINUTE,
  kind,
  batteryPct,
});
const anHour = { from: 0, to: 60 * MINUTE, ranToClose: false, batteryPct: 60 };

// prettier-ignore
test.each([
  ['nothing is known', {}, [], null, null],
  ['a flat battery, while it lasts', { to: null, batteryPct: 2 }, [], 'battery_died', 2],
  ['a low battery is not a flat one', { batteryPct: 6 }, [], null, null],
  ['a restart after a flat battery', { batteryPct: 2 }, [note(60, 'app_restarted', 30)], 'battery_died', 2],
  ['a restart with charge left', {}, [note(60, 'app_restarted')], 'app_stopped', 60],
  ['a restart noted just after its first fix', {}, [note(60.4, 'app_restarted')], 'app_stopped', 60],
  ['location off, on a flat battery', { batteryPct: 2 }, [note(1, 'location_off', 2)], 'location_off', 2],
  ['a basement', {}, [note(3, 'no_fix'), note(60, 'no_fix')], 'no_gps', 60],
  ['a moment with no GPS, then switched off', {}, [note(3, 'no_fix'), note(60, 'app_restarted')], 'app_stopped', 60],
  ['the same, and never switched on', { ranToClose: true }, [note(3, 'no_fix')], null, null],
  ['the battery runs out in a basement', {}, [note(9, 'no_fix', 1), note(60, 'app_restarted')], 'battery_died', 1],
  ['a restart long after the close', { ranToClose: true }, [note(600, 'app_restarted')], 'app_stopped', 60],
  ['notes of other silences', {}, [note(-1, 'no_fix'), note(62, 'location_off')], null, null],
  ['kinds that give no cause', {}, [note(5, 'check_shown'), note(6, 'constructor')], null, null],
])('%s', (_, silence, notes, cause, batteryPct) => {
  expect(reasonForSilence({ ...anHour, ...silence }, notes)).toEqual({ cause, batteryPct });
});

test('the reason is the same however the notes are ordered or repeated', () => {
  const notes = fc.array(
    fc
      .tuple(
        fc.integer({ min: -5, max: 70 }),
        fc.constantFrom('no_fix', 'location_off', 'app_restarted'),
      )
      .map(([minute, kind]) => note(minute, kind, 70 - minute)),
  );
  fc.assert(
    fc.property(notes, fc.boolean(), (sent, ranToClose) => {
      const silence = { ...anHour, ranToClose };
      expect(reasonForSilence(silence, [...sent, ...sent].reverse())).toEqual(
        reasonForSilence(silence, sent),
      );
    }),
    { seed: 15 },
  );
});
