import { EVENT_MAX_AGE_MS, PING_MAX_AGE_MS } from '@guard/core/judge/limits';
import { isClockEvent } from '@guard/core/schemas/attendanceEvent';
import { DAY, HOUR } from '@guard/core/time/units';
import type { UnsentEvent } from './formats';

/** How long the server takes each, and notice enough to travel to a signal. */
const LIMITS = {
  event: { maxAge: EVENT_MAX_AGE_MS, notice: 6 * HOUR },
  ping: { maxAge: PING_MAX_AGE_MS, notice: DAY },
};

/** When the oldest unsent clock event, and then the oldest ping, becomes too old. */
export function expiriesOf(unsent: {
  events: UnsentEvent[];
  oldestAt: number | null;
}) {
  const oldest = {
    event: unsent.events.find(event => isClockEvent(event) && !event.mocked)
      ?.at,
    ping: unsent.oldestAt,
  };
  return (['event', 'ping'] as const).flatMap(kind => {
    const recordedAt = oldest[kind];
    if (!recordedAt) {
      return [];
    }
    const at = recordedAt + LIMITS[kind].maxAge;
    return { kind, at, warnsAt: at - LIMITS[kind].notice };
  });
}
