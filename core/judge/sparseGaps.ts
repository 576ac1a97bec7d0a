import { totalMs, type Span } from '../time/spans';
import { SECOND } from '../time/units';
import type { ShiftFacts } from './facts';
import type { JudgedPing } from './judgedPing';
import { SILENCE_MS, SPARSE } from './limits';
import { pingsOnTrail } from './trail';

/**
 * The trail's gaps that are too long for a working phone and too short to be
 * stale, if there are enough of them to doubt it. A clock that is stepped
 * forward again and again leaves such gaps, whatever else the phone says.
 */
export function sparseGaps(
  facts: ShiftFacts,
  pings: readonly JudgedPing[],
  closedAt: number | null,
  pingIntervalSecAt: (at: number) => number,
): Span[] {
  if (facts.clockInAt === null) {
    return [];
  }
  const allowedMs = (at: number) =>
    SPARSE.intervals * pingIntervalSecAt(at) * SECOND;
  // A phone with no signal does not hear that the interval was shortened.
  const allowedAtClockInMs = allowedMs(facts.clockInAt);
  const times = pingsOnTrail(facts, pings).map(ping => ping.at);
  const gaps: Span[] = [];
  let from = facts.clockInAt;
  for (const to of closedAt === null ? times : [...times, closedAt]) {
    const gap = to - from;
    if (
      gap > allowedAtClockInMs &&
      gap <= SILENCE_MS &&
      gap > allowedMs(from)
    ) {
      gaps.push({ from, to });
    }
    from = to;
  }
  return totalMs(gaps) > SPARSE.totalMs ? gaps : [];
}
