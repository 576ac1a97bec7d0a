// Nobody is flagged for another's act, or for obeying an order.
import { deducts } from '../schemas/flagKinds';
import type { Span } from '../time/spans';
import { autoCloseAt, type ShiftFacts } from './facts';
import { MISSED_CLOCK_IN_MS, SILENCE_MS, TRAVEL_MS } from './limits';
import type { JudgedFlag } from './trail';

/** Time before this is not lateness. */
export const excusedUntil = (
  facts: Pick<ShiftFacts, 'startAt' | 'afterMove' | 'unawareUntil'>,
) =>
  Math.max(
    facts.startAt + (facts.afterMove ? TRAVEL_MS : 0),
    facts.unawareUntil ?? 0,
  );

/** With no clock-in dated by then, it was missed. */
export const clockInDueAt = (facts: ShiftFacts) =>
  Math.max(
    facts.startAt + (facts.afterMove ? TRAVEL_MS : MISSED_CLOCK_IN_MS),
    (facts.unawareUntil ?? 0) + MISSED_CLOCK_IN_MS,
  );

/** From when a silence is due to the phone stopping at the shift's former close. */
function stoppedAt({ extensions = [] }: ShiftFacts, silence: JudgedFlag) {
  const { openedAt, closedAt } = silence;
  const stops = extensions.flatMap(({ formerEndAt, afterClose }) => {
    const close = autoCloseAt({ endAt: formerEndAt });
    if (openedAt > close || close >= (closedAt ?? Infinity)) {
      return [];
    }
    if (close - openedAt <= SILENCE_MS) {
      return close;
    }
    return afterClose ? Math.max(openedAt, formerEndAt) : [];
  });
  return Math.min(...stops);
}

/** Takes out of a started shift's flags what the roster caused. */
export function excuseFlags(facts: ShiftFacts, found: JudgedFlag[]) {
  const { endAt, clockOutAt, extensions = [] } = facts;
  const isHandedOver = facts.nextClockInAt !== undefined;
  const flags: JudgedFlag[] = [];
  const untracked: Span[] = extensions.flatMap(({ formerEndAt, afterClose }) =>
    afterClose && clockOutAt !== null
      ? { from: Math.max(clockOutAt, formerEndAt), to: endAt }
      : [],
  );
  let untrackedUntil: number | null = null;
  for (const flag of found) {
    const from =
      flag.kind === 'stale_location' ? stoppedAt(facts, flag) : Infinity;
    const isOnWayToNext =
      isHandedOver && deducts(flag.kind) && flag.openedAt >= endAt;
    const neverResumed =
      flag.kind === 'missed_clock_out' && flag.openedAt === untrackedUntil;
    if (from < Infinity) {
      untrackedUntil = flag.closedAt;
      untracked.push({ from, to: flag.closedAt ?? endAt });
      if (from - flag.openedAt > SILENCE_MS) {
        flags.push({ ...flag, closedAt: from });
      }
    } else if (!isOnWayToNext && !neverResumed) {
      flags.push(flag);
    }
  }
  return { flags, untracked };
}
