import { MINUTE } from '../../time/units';
import { samplePing, type Sort } from './sampleFixes';

/** A time on the day that tests start, in Manila. */
export const at = (time: string) => Date.parse(`2027-01-18T${time}+08:00`);

/** Both ends are included. */
export type Stretch = [Sort | 'silent', string, string?];

/** Inside from 05:30 to 15:00, but for the stretches given. Of two, the first holds. */
export function pingsWith(stretches: Stretch[], everyMs = MINUTE) {
  const pings = [];
  for (let time = at('05:30'); time <= at('15:00'); time += everyMs) {
    const [sort = 'inside'] =
      stretches.find(
        ([, from, to = from]) => at(from) <= time && time <= at(to),
      ) ?? [];
    if (sort !== 'silent') {
      pings.push(samplePing(sort, time));
    }
  }
  return pings;
}

interface Particulars {
  everyMs?: number;
  clockInAt?: number;
  clockOutAt?: number | null;
  /** The pings between these two times reach the server after the second. */
  heldUp?: { from: number; to: number };
  possiblyGpsError?: boolean;
}

function example(
  name: string,
  stretches: Stretch[],
  flags: string[],
  verifiedMin: number,
  particulars: Particulars = {},
) {
  const shift = {
    everyMs: MINUTE,
    clockInAt: at('06:00'),
    clockOutAt: at('14:00'),
    possiblyGpsError: false,
    ...particulars,
  };
  const pings = pingsWith(stretches, shift.everyMs).filter(
    ping =>
      ping.at > shift.clockInAt && ping.at < (shift.clockOutAt ?? Infinity),
  );
  return { name, ...shift, pings, flags, verifiedMin };
}

/**
 * Shifts from 06:00 to 14:00 with a grace time of 120 s, and what each comes to.
 * The server's tests and the phone's both work through them.
 */
// prettier-ignore
export const WORKED_EXAMPLES = [
  example('outside for ten minutes',
    [['outside', '10:00', '10:09']], ['aor_breach 600'], 470),
  example('outside for exactly the grace time',
    [['outside', '10:00', '10:01']], [], 480),
  example('outside for three minutes',
    [['outside', '10:00', '10:02']], ['aor_breach 180'], 477),
  example('outside on two pings five minutes apart',
    [['outside', '10:00', '10:05']], ['aor_breach 600'], 470, { everyMs: 5 * MINUTE }),
  example('two outside pings with unknown ones between',
    [['unknown', '10:01', '10:08'], ['outside', '10:00', '10:09']], [], 480),
  example('outside, then near for a few minutes',
    [['outside', '10:00', '10:04'], ['near', '10:05', '10:12']], ['aor_breach 780'], 467,
    { possiblyGpsError: true }),
  example('outside, then near for hours',
    [['outside', '10:00', '10:04'], ['near', '10:05', '12:59']], ['aor_breach 300', 'weak_location 10500'], 475),
  example('outside, then far',
    [['outside', '10:00', '10:04'], ['far', '10:05', '10:29']], ['aor_breach 1800'], 450,
    { possiblyGpsError: true }),
  example('far for twenty minutes',
    [['far', '10:00', '10:19']], ['probably_away 1200'], 480),
  example('exactly ten minutes between pings',
    [['silent', '10:01', '10:09']], [], 480),
  example('25 minutes between pings',
    [['silent', '10:01', '10:24']], ['stale_location 1500'], 455),
  example('the same, and then the missing pings are uploaded',
    [], ['stale_location withdrawn'], 480, { heldUp: { from: at('10:00'), to: at('10:25') } }),
  example('outside, then silent',
    [['outside', '10:00', '10:05'], ['silent', '10:06', '10:29']], ['aor_breach 1800', 'stale_location 1500'], 450),
  example('outside across the start',
    [['outside', '05:45', '06:19']], ['aor_breach 2100'], 460, { clockInAt: at('05:35') }),
  example('silent from five minutes before the end, with no clock-out',
    [['silent', '13:56', '15:00']], ['stale_location 3900', 'missed_clock_out 0'], 475, { clockOutAt: null }),
  example('accurate fixes in Cebu for half an hour',
    [['in Cebu', '10:00', '10:29']], ['aor_breach 1800'], 450, { possiblyGpsError: true }),
  example('fixes at 0, 0 for half an hour',
    [['at 0, 0', '10:00', '10:29']], [], 480),
];
