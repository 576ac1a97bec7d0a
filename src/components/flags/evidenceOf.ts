import { proximityOf } from '@guard/core/judge/judgedPing';
import { SILENCE_MS } from '@guard/core/judge/limits';
import type { AttendanceEvent } from '@guard/core/schemas/attendanceEvent';
import type { Flag } from '@guard/core/schemas/flag';
import type { TrailPoint } from '@guard/core/schemas/ping';
import { toIso } from '@guard/core/time/units';

/** The flag with some time either side, to show where the guard came from and went. */
export const evidenceWindow = ({ kind, openedAt, closedAt }: Flag) =>
  // What matters about a missed clock-out is where the guard was last seen.
  kind === 'missed_clock_out'
    ? {}
    : {
        from: toIso(Date.parse(openedAt) - SILENCE_MS),
        to: closedAt ? toIso(Date.parse(closedAt) + SILENCE_MS) : undefined,
      };

const isDuring = ({ openedAt, closedAt }: Flag, { at }: { at: string }) =>
  Date.parse(at) >= Date.parse(openedAt) &&
  (closedAt === null || Date.parse(at) <= Date.parse(closedAt));

/** The clock events whose selfies bear on the flag. */
export function eventsBehind(flag: Flag, events: readonly AttendanceEvent[]) {
  switch (flag.kind) {
    case 'mock_location':
      return events.filter(event => event.mocked && isDuring(flag, event));
    case 'missed_check':
      return events.filter(event => event.at === flag.closedAt);
    case 'shared_device':
      return events.filter(event => event.at === flag.openedAt);
    case 'new_device':
    case 'missed_clock_in':
    case 'missed_clock_out':
      return events.filter(event => !event.mocked);
    default:
      return [];
  }
}

/** Good fixes make a breach, and far ones make a guard probably away. */
const isBehind = ({ kind }: Flag, point: TrailPoint) =>
  kind === 'probably_away'
    ? proximityOf(point) === 'far'
    : point.verdict === 'outside';

export const farthestOutside = (flag: Flag, points: readonly TrailPoint[]) =>
  points
    .filter(
      point =>
        point.outsideM !== null &&
        !point.mocked &&
        isBehind(flag, point) &&
        isDuring(flag, point),
    )
    .sort((one, other) => other.outsideM! - one.outsideM!)[0];

/** They count as outside wherever they claim to be, so their distance means nothing. */
export const countMocked = (flag: Flag, points: readonly TrailPoint[]) =>
  points.filter(point => point.mocked && isDuring(flag, point)).length;

/** The last ping before a silence, or before the shift closed by itself. */
export const lastHeard = (flag: Flag, points: readonly TrailPoint[]) =>
  points
    .filter(
      point =>
        point.onTrail && Date.parse(point.at) <= Date.parse(flag.openedAt),
    )
    .at(-1);
